const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function setColorResource(config, value) {
  config.modResults = Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
  return config;
}

function setThemeAttribute(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/** Replaces AppCompat's default teal in the date picker and in text selections. */
module.exports = function withAndroidAccentColor(expoConfig, { light, dark }) {
  return withPlugins(expoConfig, [
    [withAndroidColors, (config) => setColorResource(config, light)],
    [withAndroidColorsNight, (config) => setColorResource(config, dark)],
    [withAndroidStyles, setThemeAttribute],
  ]);
};
