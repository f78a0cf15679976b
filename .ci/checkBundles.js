// Checks the production bundles that `npm run export:native -- --source-maps` has written.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');

const OUTPUT_DIRECTORY = 'build/native';
const MAX_BUNDLE_BYTES = 6_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = statSync(`${OUTPUT_DIRECTORY}/${bundle}`).size;

  assert(sources.includes('/App.js'), `The ${platform} source map does not list /App.js.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|jest)\//.test(source)),
    [],
  );
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
  );
  console.log(`${platform}: ${byteCount} bytes, no module from dev/`);
}
