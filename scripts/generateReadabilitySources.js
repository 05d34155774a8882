// Writes @mozilla/readability as minified strings, which libs/pageScripts embeds in the scripts
// that run inside pages. It runs on postinstall, and its output is not committed.
const fs = require('node:fs');
const path = require('node:path');
const { minify_sync: minify } = require('terser');

const OUTPUT_PATH = path.join(__dirname, '../libs/pageScripts/Readability.generated.json');

/** Returns an expression that evaluates to the export of the CommonJS module `fileName`. */
function buildExpression(fileName) {
  const source = fs.readFileSync(require.resolve(`@mozilla/readability/${fileName}`), 'utf8');
  // Hermes stores an ASCII string in one byte per character.
  const { code } = minify(source, { toplevel: true, format: { ascii_only: true } });
  return `((module) => { ${code}; return module.exports; })({})`;
}

fs.writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    Readability: buildExpression('Readability.js'),
    isProbablyReaderable: buildExpression('Readability-readerable.js')
  })
);
