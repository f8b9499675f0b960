const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const { renderPreviewPage } = require('./page');

const projectRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(projectRoot);

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['react-native', 'browser', 'module', 'main'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    if (request.url !== '/') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html');
    response.end(
      renderPreviewPage({
        bundleUrl: '/dev/preview/index.bundle?platform=web',
        apiPort: Number(process.env.PORT ?? 8000),
      }),
    );
  };
}

module.exports = mergeConfig(defaultConfig, {
  projectRoot,
  resolver: { platforms: [...defaultConfig.resolver.platforms, 'web'], resolveRequest },
  server: { enhanceMiddleware },
});
