module.exports = {
  // `npx react-native-asset` links these into both native projects.
  assets: ['./src/assets/fonts'],
};
