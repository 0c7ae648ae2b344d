import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const { Manifest, Permissions } = AndroidConfig;

/** Blocked in releases. Debug builds need them to reach Metro. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

const UNUSED_PERMISSIONS = [
  // Expo's template and expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Play Install Referrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging and ShortcutBadger, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Exported by Firebase Messaging and WorkManager, for push messages and diagnostics. */
const UNUSED_RECEIVERS = [
  'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  'androidx.work.impl.diagnostics.DiagnosticsReceiver',
];

const withoutUnusedReceivers: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const keptReceivers = (application.receiver ?? []).filter(
      (receiver) => !UNUSED_RECEIVERS.includes(receiver.$['android:name']),
    );
    application.receiver = [
      ...keptReceivers,
      ...UNUSED_RECEIVERS.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return modConfig;
  });

async function addNetworkPermissions(manifestPath: string): Promise<void> {
  const document = await Manifest.readAndroidManifestAsync(manifestPath);
  Permissions.removePermissions(document, NETWORK_PERMISSIONS);
  document.manifest['uses-permission'] = [
    ...(document.manifest['uses-permission'] ?? []),
    // "replace" overrides the main manifest's "remove".
    ...NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'replace' },
    })),
  ];
  await Manifest.writeAndroidManifestAsync(manifestPath, document);
}

const withDebugNetwork: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addNetworkPermissions(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

/** Removes the permissions and exported receivers that libraries add and Dorong does not use. */
const withMinimalManifest: ConfigPlugin = (config) =>
  withPlugins(config, [
    [Permissions.withBlockedPermissions, [...NETWORK_PERMISSIONS, ...UNUSED_PERMISSIONS]],
    withoutUnusedReceivers,
    withDebugNetwork,
  ]);

export default withMinimalManifest;
