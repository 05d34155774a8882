const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const pathCandidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name))
  );
  const candidates = configuredPath ? [configuredPath] : [...pathCandidates, MACOS_EXECUTABLE];
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.'
    );
  }
  return executablePath;
}

/** Launches headless Chromium with the names and the certificate of the test `sites`. */
function launchChromium({ sites, scale, isLoopbackOnly }) {
  const loopbackRules = ['MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1', 'EXCLUDE localhost'];
  const resolverRules = [...sites.resolverRules, ...(isLoopbackOnly ? loopbackRules : [])];
  return chromium.launch({
    executablePath: findChromium(),
    chromiumSandbox: process.getuid?.() !== 0,
    handleSIGINT: false,
    handleSIGTERM: false,
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    args: [
      `--force-device-scale-factor=${scale}`,
      `--host-resolver-rules=${resolverRules.join(',')}`,
      `--ignore-certificate-errors-spki-list=${sites.publicKeyHash}`,
      '--disable-auto-reload',
      ...(isLoopbackOnly ? ['--no-proxy-server'] : [])
    ]
  });
}

module.exports = { launchChromium };
