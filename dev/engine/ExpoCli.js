const { spawn } = require('node:child_process');
const path = require('node:path');

const PREVIEW_ROOT = path.dirname(__dirname);
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1'
};

/** Runs the Expo CLI in the preview's project root, without its network calls. */
function spawnExpo(commandArguments, environment) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PREVIEW_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit']
  });
}

module.exports = { spawnExpo };
