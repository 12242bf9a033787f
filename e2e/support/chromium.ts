import which from 'which';

/** Set `CHROMIUM_PATH` when the browser is not on `PATH` as `chromium`. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--font-render-hinting=none'],
};
