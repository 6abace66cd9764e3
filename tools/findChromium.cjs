const which = require('which');

/** Nothing means that Playwright's own build is used. */
exports.findChromium = () =>
  [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
