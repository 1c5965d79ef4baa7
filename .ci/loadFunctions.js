// Runs inside a copy of dist/functions.
const assert = require('node:assert');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const functions = Object.entries(require(path.resolve('index.js')));
assert(functions.length > 0, 'The bundle exports no function.');
for (const [name, deployed] of functions) assert.equal(typeof deployed, 'function', name);

// Loading alone would miss what is asked for only on first use: pdfkit, sharp and the fonts.
const requests = /\b(require|require\.resolve|import)\("([^"]+)"\)/g;
for (const [, how, specifier] of readFileSync('index.js', 'utf8').matchAll(requests)) {
  if (how === 'require') require(specifier);
  else require.resolve(specifier);
}

console.log(`Loaded ${functions.map(([name]) => name).join(', ')}`);
