const path = require('node:path');
const Metro = require('metro');
const sirv = require('sirv');
const config = require('./metro.config');
const {writeStaticFiles} = require('./static_files');

const HOST = '127.0.0.1';
const STATIC_DIRECTORY = path.join(__dirname, '../../build/preview');
const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true&lazy=false';

function rewriteBundleUrl(request, response, next) {
  if (request.url === '/app.js') {
    request.url = BUNDLE_PATH;
  }
  next();
}

async function servePreview() {
  const origin = `http://${HOST}:${config.server.port}`;
  writeStaticFiles(STATIC_DIRECTORY);
  await Metro.runServer(config, {
    host: HOST,
    watch: true,
    unstable_extraMiddleware: [
      sirv(STATIC_DIRECTORY, {dev: true}),
      rewriteBundleUrl,
    ],
  });
  // The first bundle is slow, so the addresses print once they open at once.
  await fetch(origin + BUNDLE_PATH);
  console.log(`\nFresh install:  ${origin}/`);
  console.log(`Sample library: ${origin}/?library=sample\n`);
}

servePreview();
