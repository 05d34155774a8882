const fs = require('node:fs');
const path = require('node:path');
const { launchApp } = require('../support/launchApp');
const { createDriver } = require('./Driver');
const scenes = require('./Scenes');

const USAGE = 'Usage: npm run screenshots -- <outputDirectory> [sceneNameFilter]';
const PIXEL_RATIO = 2;

async function captureScene({ name, run, launchOptions }, outputDirectory) {
  const app = await launchApp({ ...launchOptions, scale: PIXEL_RATIO });
  let imageCount = 0;

  async function saveImage(stateName) {
    const fileName = `${name}-${String(++imageCount).padStart(2, '0')}-${stateName}.png`;
    await app.page.screenshot({
      path: path.join(outputDirectory, fileName)
    });
    console.log(fileName);
  }

  try {
    await run(createDriver(app, { language: launchOptions.language, onCapture: saveImage }));
  } finally {
    await app.close();
  }
}

async function captureScenes(outputDirectory, nameFilter = '') {
  if (!outputDirectory) throw new Error(`outputDirectory is missing.\n${USAGE}`);
  const matchingScenes = scenes.filter(({ name }) => name.includes(nameFilter));
  if (matchingScenes.length === 0) {
    const names = scenes.map(({ name }) => name).join('\n');
    throw new Error(`No scene name contains "${nameFilter}". The scenes are:\n${names}`);
  }

  fs.mkdirSync(outputDirectory, { recursive: true });
  for (const scene of matchingScenes) {
    await captureScene(scene, outputDirectory).catch((error) => {
      console.error(`Scene ${scene.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

captureScenes(...process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
