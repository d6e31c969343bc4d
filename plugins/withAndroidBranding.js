const { cp } = require('node:fs/promises')
const { join } = require('node:path')

const { AndroidConfig, withAndroidStyles, withDangerousMod } = require('expo/config-plugins')

/** Android draws a status bar icon as a silhouette, so the launcher icon would be a blank disc. */
function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      await cp(
        join(projectRoot, 'assets/notification-icon.xml'),
        join(platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml')
      )
      return modConfig
    }
  ])
}

/** The text cursor and the date and time dialogs use `colorAccent`, which defaults to teal. */
function withAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary'
    })
    return modConfig
  })
}

module.exports = function withAndroidBranding(config) {
  return withAccentColor(withNotificationIcon(config))
}
