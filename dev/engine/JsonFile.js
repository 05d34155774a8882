const fs = require('node:fs');
const path = require('node:path');

function readJsonFile(filePath, defaultValue) {
  return fs.existsSync(filePath) ? JSON.parse(fs.readFileSync(filePath, 'utf8')) : defaultValue;
}

/** Replaces the file atomically, so that an interrupted write keeps the previous content. */
function writeJsonFile(filePath, value) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
  fs.renameSync(`${filePath}.tmp`, filePath);
}

module.exports = { readJsonFile, writeJsonFile };
