module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest runs CommonJS, where import() is not allowed.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
