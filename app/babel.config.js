module.exports = (api) => {
  api.cache(true);
  // Jest runs CommonJS, where a lazy screen is a plain require.
  const test = { plugins: ['@babel/plugin-transform-dynamic-import'] };
  return { presets: ['babel-preset-expo'], env: { test } };
};
