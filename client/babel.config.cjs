module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    ['inline-import', { extensions: ['.sql'] }],
    ['react-native-paper/babel', { mappings: require.resolve('./paperImports.cjs') }],
    // Jest has no `import()` of its own.
    ...(api.caller((caller) => caller?.bundler === 'jest') ? ['dynamic-import-node'] : []),
  ],
});
