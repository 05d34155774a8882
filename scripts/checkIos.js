// Checks what can be checked of the iPhone build without Xcode. Exits 1 if anything is wrong.
const { findBundleProblems, listBundledSources, measureBundle } = require('./ios/Bundle');
const { findProjectProblems, generateProject } = require('./ios/Project');
const { findWebViewProblems, readWebViewSources } = require('./ios/WebViewPatches');

function checkBundle() {
  const bundle = { ...measureBundle(), sourcePaths: listBundledSources() };
  console.log(`Hermes bundle: ${bundle.byteCount} bytes from ${bundle.sourcePaths.length} files`);
  return findBundleProblems(bundle);
}

const CHECKS = {
  'Web view patches': () => findWebViewProblems(readWebViewSources()),
  'Xcode project': () => findProjectProblems(generateProject()),
  'Hermes bundle': checkBundle
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  problems.forEach((problem) => console.log(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
