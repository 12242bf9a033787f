const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';

const STATEMENT = `
    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    }`;

/** Android takes the Recents screenshot before JavaScript can render a cover. */
module.exports = function withoutRecentsScreenshot(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}"`);
    if (!contents.includes(STATEMENT))
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + STATEMENT);
    return modConfig;
  });
};
