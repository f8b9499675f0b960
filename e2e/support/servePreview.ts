// Bundles the preview once, in production mode, and serves it.
import { loadConfig, runBuild } from 'metro';
import { createServer } from 'node:http';
import path from 'node:path';

import { API_PORT, PREVIEW_PORT } from './environment';

const { renderPreviewPage } = require('../../dev/preview/page');

const BUNDLE_URL = '/bundle.js';

async function servePreview(): Promise<void> {
  const config = await loadConfig({ config: path.resolve('dev/preview/metro.config.js') });
  const { code } = await runBuild(config, {
    entry: 'dev/preview/index.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  const page = renderPreviewPage({ bundleUrl: BUNDLE_URL, apiPort: API_PORT });

  createServer((request, response) => {
    const isBundle = request.url === BUNDLE_URL;
    response.setHeader(
      'Content-Type',
      `${isBundle ? 'text/javascript' : 'text/html'}; charset=utf-8`,
    );
    response.end(isBundle ? code : page);
  }).listen(PREVIEW_PORT, '127.0.0.1');
}

void servePreview();
