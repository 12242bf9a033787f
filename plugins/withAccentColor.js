const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

/** Makes the native pickers and text selection handles use `primaryColor`, or `darkColor` at night. */
module.exports = function withAccentColor(config, { darkColor }) {
  const configWithNightColor = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: 'colorPrimary',
      value: darkColor,
    });
    return modConfig;
  });
  return withAndroidStyles(configWithNightColor, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};
