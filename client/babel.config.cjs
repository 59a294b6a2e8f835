module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [['inline-import', { extensions: ['.sql'] }]],
    // Pulls in only the Paper components that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
