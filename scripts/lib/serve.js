const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const handler = require('serve-handler');
const { ROOT } = require('./run');

/** Serves a web build on loopback only. Port 0 takes a free one. */
async function serveBuild(port = 0, folder = path.join(ROOT, 'dist')) {
  const server = http.createServer((request, response) =>
    handler(request, response, { public: folder, directoryListing: false, etag: true }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { serveBuild };
