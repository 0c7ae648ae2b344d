import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const DEBUG_BUILD_TYPE = /(buildTypes \{\s+debug \{)/;
const RELEASE_DEBUG_SIGNING = /(release \{)[^{}]*?signingConfig signingConfigs\.debug/;
const SIGNING_CONFIGS = /(signingConfigs \{)/;

// With a property missing, Gradle fails the release build and names the missing field.
const RELEASE_SIGNING_CONFIG = `
        release {
            if (findProperty('DORONG_KEYSTORE_FILE')) {
                storeFile = file(findProperty('DORONG_KEYSTORE_FILE'))
            }
            storePassword = findProperty('DORONG_KEYSTORE_PASSWORD')
            keyAlias = findProperty('DORONG_KEY_ALIAS')
            keyPassword = findProperty('DORONG_KEY_PASSWORD')
        }`;

const REPLACEMENTS: [pattern: RegExp, addedText: string][] = [
  [DEBUG_BUILD_TYPE, "\n            applicationIdSuffix '.debug'"],
  [RELEASE_DEBUG_SIGNING, '\n            signingConfig signingConfigs.release'],
  [SIGNING_CONFIGS, RELEASE_SIGNING_CONFIG],
];

function configureBuildTypes(buildGradle: string): string {
  // A prebuild without --clean starts from the previous result.
  if (buildGradle.includes(RELEASE_SIGNING_CONFIG)) return buildGradle;
  return REPLACEMENTS.reduce((contents, [pattern, addedText]) => {
    if (!pattern.test(contents)) throw new Error(`app/build.gradle does not match ${pattern}`);
    return contents.replace(pattern, `$1${addedText}`);
  }, buildGradle);
}

/** Gives debug builds their own application id, and signs releases with the builder's keystore. */
const withBuildTypes: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = configureBuildTypes(modConfig.modResults.contents);
    return modConfig;
  });

export default withBuildTypes;
