const {createHash} = require('node:crypto');
const {writeFileSync} = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');

const EDITOR_DIRECTORY = path.join(__dirname, '../src/editor');

function bundleFile(fileName) {
  const {outputFiles} = buildSync({
    entryPoints: [path.join(EDITOR_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    legalComments: 'none',
    target: ['safari15', 'chrome90'],
  });
  return outputFiles[0].text;
}

/** Writes the editor page as one self-contained HTML string that cannot make requests. */
function buildEditor() {
  const script = bundleFile('index.js');
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${scriptHash}'`;
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Note editor</title>
<style>${bundleFile('editor.css')}</style>
</head>
<body><div id="scroller"></div><script>${script}</script></body>
</html>`;
  writeFileSync(
    path.join(EDITOR_DIRECTORY, 'editor_html.generated.js'),
    `export const EDITOR_HTML = ${JSON.stringify(html)};\n`,
  );
}

if (require.main === module) {
  buildEditor();
}

module.exports = {buildEditor};
