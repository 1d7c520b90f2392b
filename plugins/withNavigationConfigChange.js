const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * A Bluetooth scanner that connects or sleeps changes Android's `navigation` configuration. Unless
 * the activity declares that change, Android recreates it, which discards any open form.
 */
module.exports = function withNavigationConfigChange(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
    const changes = new Set([...attributes["android:configChanges"].split("|"), "navigation"]);
    attributes["android:configChanges"] = [...changes].join("|");
    return config;
  });
};
