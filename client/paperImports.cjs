const paper = require('react-native-paper/lib/mappings.json');

// Paper's own map lacks its themes, and one unmapped name pulls in the whole library.
const theme = (name) => ({ [name]: { path: 'lib/module/styles/themes', name } });

module.exports = {
  ...paper,
  mappings: { ...paper.mappings, ...theme('MD3LightTheme'), ...theme('MD3DarkTheme') },
};
