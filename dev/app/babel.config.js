module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot evaluate `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
