module.exports = (api) => {
  api.cache(true);
  // The plugin keeps Paper's unused components out of the bundle.
  const production = { plugins: ['react-native-paper/babel'] };
  // Jest runs CommonJS, where a lazy screen is a plain require.
  const test = { plugins: ['@babel/plugin-transform-dynamic-import'] };
  return { presets: ['babel-preset-expo'], env: { production, test } };
};
