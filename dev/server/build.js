const {rmSync} = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const config = require('./metro.config');
const {writeStaticFiles} = require('./static_files');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

async function buildPreview() {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  writeStaticFiles(OUTPUT_DIRECTORY);
  await Metro.runBuild(
    {...config, reporter: {update() {}}},
    {
      entry: 'dev/index.js',
      platform: 'web',
      out: path.join(OUTPUT_DIRECTORY, 'app.js'),
    },
  );
  console.log('Wrote the preview to dev/dist/');
}

buildPreview();
