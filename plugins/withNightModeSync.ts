import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const OVERRIDES = `
  // React Native caches the colour scheme, and misses a change made while no activity exists.
  override fun onResume() {
    super.onResume()
    (application as com.facebook.react.ReactApplication).reactHost?.onConfigurationChanged(this)
  }

  // React Native styles the navigation bar only in onCreate, which a night-mode change does not call.
  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    val nightMode = resources.configuration.uiMode and android.content.res.Configuration.UI_MODE_NIGHT_MASK
    androidx.core.view.WindowCompat.getInsetsController(window, window.decorView).isAppearanceLightNavigationBars =
      nightMode != android.content.res.Configuration.UI_MODE_NIGHT_YES
  }
`;

/** Keeps React Native's colour scheme and the navigation bar in step with the night mode. */
const withNightModeSync: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: OVERRIDES,
      tag: 'night-mode-sync',
      anchor: /^class MainActivity/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });

export default withNightModeSync;
