module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are imported.
  plugins: ['react-native-paper/babel'],
  overrides: [
    {
      // Opts out of Paper's icon set, so its `icon` props take a render function, never a name.
      // Limited to Paper, since the plugin cannot resolve platform extensions.
      test: (filePath) => filePath?.includes('react-native-paper'),
      plugins: [['optional-require', { blacklist: ['@expo/vector-icons/MaterialCommunityIcons'] }]],
    },
  ],
};
