const {cpSync} = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');

const DEV_DIRECTORY = path.join(__dirname, '..');
const PACKAGES_DIRECTORY = path.join(DEV_DIRECTORY, '../node_modules');

// Libraries that load their own workers or WebAssembly by URL.
const VENDOR_DIRECTORIES = {
  sqlite: '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
  pdfjs: 'pdfjs-dist/legacy/build',
};

/** Writes everything that the preview serves, except the app bundle. */
function writeStaticFiles(outputDirectory) {
  cpSync(
    path.join(DEV_DIRECTORY, 'public/index.html'),
    path.join(outputDirectory, 'index.html'),
  );
  for (const [name, sourceDirectory] of Object.entries(VENDOR_DIRECTORIES)) {
    cpSync(
      path.join(PACKAGES_DIRECTORY, sourceDirectory),
      path.join(outputDirectory, 'vendor', name),
      {recursive: true},
    );
  }
  buildSync({
    absWorkingDir: DEV_DIRECTORY,
    entryPoints: {
      database_worker: 'stand_ins/database_worker.js',
      preview: 'public/preview.css',
    },
    bundle: true,
    format: 'esm',
    external: ['/vendor/*'],
    loader: {'.woff': 'empty', '.woff2': 'file'},
    assetNames: 'fonts/[name]',
    outdir: outputDirectory,
  });
}

module.exports = {writeStaticFiles};
