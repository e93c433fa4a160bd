module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports so that only the Paper components in use are bundled.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
