const { expo } = require('@formcoach/mobile/app.json');

module.exports = {
  // Expo resolves asset paths against this directory, so they are rebased onto the product's.
  ...JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/')),
  // The router root is part of Metro's cache key. With the product's value, both apps share one cache.
  extra: { ...expo.extra, router: { root: 'src/app' } },
};
