const fs = require('node:fs');
const path = require('node:path');

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');
const FONT_NAMES = ['Cairo-Medium', 'Cairo-SemiBold', 'Cairo-Bold'];

function readDataUrl(relativePath, mimeType) {
  return `data:${mimeType};base64,${fs.readFileSync(path.join(ASSET_DIRECTORY, relativePath), 'base64')}`;
}

/**
 * Returns the HTML page that runs the preview bundle against the server on `apiPort`.
 *
 * @param {{ bundleUrl: string, apiPort: number }} options
 */
function renderPreviewPage({ bundleUrl, apiPort }) {
  const fontFaces = FONT_NAMES.map(
    name =>
      `@font-face { font-family: ${name}; src: url(${readDataUrl(`fonts/${name}.ttf`, 'font/ttf')}); }`,
  );
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tidemark</title>
    <link rel="icon" href="${readDataUrl('logo.svg', 'image/svg+xml')}" />
    <style>
      ${fontFaces.join('\n')}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      svg { flex-shrink: 0; }
      /* React Native's defaults for Text, so that a row that overflows on a phone overflows here. */
      :where(#root [dir='auto']) { flex-shrink: 0; min-width: 0; max-width: 100%; }
    </style>
  </head>
  <body>
    <main id="root" data-api-port="${apiPort}"></main>
    <script src="${bundleUrl}"></script>
  </body>
</html>`;
}

module.exports = { renderPreviewPage };
