/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'PromptWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // The app's own minimum. The plugin's default is 18.0.
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  // test/native/prebuild.test.ts checks these against src/shared/theme/colors.ts.
  colors: {
    $accent: { light: '#245B47', dark: '#8CC7A3' },
    $widgetBackground: { light: '#245B47', dark: '#21352A' },
    highlight: { light: '#CFA34E', dark: '#DDB863' },
    onHero: { light: '#FCFBF7', dark: '#ECEEE6' },
    onHeroMuted: { light: '#D3DFD5', dark: '#C0CABF' },
  },
});
