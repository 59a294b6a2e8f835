const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');

// Paper would bundle a megabyte of Material icons that the app never shows.
const REPLACEMENTS = new Map([
  ['@expo/vector-icons/MaterialCommunityIcons', '@expo/vector-icons/Feather'],
]);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, REPLACEMENTS.get(name) ?? name, platform);

module.exports = config;
