module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are imported.
  plugins: ['react-native-paper/babel'],
};
