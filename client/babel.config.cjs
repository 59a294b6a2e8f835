module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin pulls in only the components that are used.
    plugins: [['inline-import', { extensions: ['.sql'] }], 'react-native-paper/babel'],
  };
};
