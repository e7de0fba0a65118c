const { existsSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.resolve(__dirname, '../../../shared');

/** Whether other people's recordings, schemas and weather lie beside the project. CI must have them. */
const hasOutsideFiles = existsSync(path.join(FOLDER, 'recordings'));
if (!hasOutsideFiles && process.env.CI) throw new Error('CI needs the test files in ../shared.');

const outsidePath = (...parts) => path.join(FOLDER, ...parts);

/** Jest's `describe`, skipped visibly where the files are absent. Read them inside tests only. */
const describeWithOutsideFiles = (...args) => (hasOutsideFiles ? describe : describe.skip)(...args);

module.exports = { describeWithOutsideFiles, hasOutsideFiles, outsidePath };
