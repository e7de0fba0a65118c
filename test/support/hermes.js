const { findHermes } = require('../../scripts/hermes/findHermes');

/** Jest's `describe`, skipped visibly where the Hermes VM has no build. */
const describeOnHermes = (...args) => (findHermes() ? describe : describe.skip)(...args);

module.exports = { describeOnHermes };
