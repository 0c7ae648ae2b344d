import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

/** Writes translatable default values for the string resources that `locales` translates. */
const withDefaultStrings: ConfigPlugin<Record<string, string>> = (config, strings) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

export default withDefaultStrings;
