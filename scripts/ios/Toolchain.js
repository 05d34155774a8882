const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1'
};

/** Runs a script from node_modules offline. Throws with its output if it fails. */
function runPackageScript(scriptPath, args, workingDirectory = PROJECT_ROOT) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules', scriptPath), ...args],
    { cwd: workingDirectory, env: { ...process.env, ...OFFLINE_ENVIRONMENT }, encoding: 'utf8' }
  );
  if (status !== 0) {
    throw new Error(`${scriptPath} ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`);
  }
}

/** Passes `callback` a new directory and deletes it afterwards. */
function withTemporaryDirectory(callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'facet-ios-'));
  try {
    return callback(directory);
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

function readText(...segments) {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

/** Returns the message of each [isSatisfied, message] pair that is not satisfied. */
function listFailures(requirements) {
  return requirements.filter(([isSatisfied]) => !isSatisfied).map(([, message]) => message);
}

module.exports = { PROJECT_ROOT, listFailures, readText, runPackageScript, withTemporaryDirectory };
