const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** `projectRoot` is this directory, or `dev/` for the browser preview's static export. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  // The app imports only server/src/rules, so Metro need not crawl the server's packages or data.
  config.resolver.blockList = [
    ...[config.resolver.blockList].flat(),
    /[\\/]server[\\/](node_modules|data)[\\/]/
  ]
  return withNativeWind(config, {
    input: `${__dirname}/global.css`,
    configPath: `${__dirname}/tailwind.config.js`,
    inlineRem: 16,
    disableTypeScriptGeneration: true
  })
}

module.exports = { createMetroConfig }
