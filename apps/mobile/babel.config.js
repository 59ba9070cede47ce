// Metro's cache key includes this file's text. Keep it identical in the product and the dev app, to share the cache.
module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot evaluate `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
