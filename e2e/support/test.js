const base = require('@playwright/test');
const { serveBuild } = require('../../scripts/lib/serve');

/** Playwright's `test`, on the web build. Any request that leaves the app, and any uncaught error, fails it. */
const test = base.test.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context, server }, provide) => {
    const faults = [];
    context.on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(server.url)) faults.push(`request to ${url}`);
    });
    context.on('weberror', (event) => faults.push(event.error().stack));
    await provide(context);
    base.expect(faults).toEqual([]);
  },
});

module.exports = { test, expect: base.expect };
