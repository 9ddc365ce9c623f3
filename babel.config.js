// Every screen suite loads the app afresh. These libraries' indexes import hundreds of files that
// the app never uses, so under Jest each of those is loaded only when something reads it.
const LARGE_LIBRARIES =
  /node_modules[\\/](react-native-(paper|reanimated|svg)|@react-navigation)[\\/]/;

module.exports = (api) => {
  const loadedLazily = {
    test: LARGE_LIBRARIES,
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
  };
  return { presets: ['babel-preset-expo'], overrides: api.env('test') ? [loadedLazily] : [] };
};
