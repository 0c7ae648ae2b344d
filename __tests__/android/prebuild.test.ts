import fs from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { PALETTES } from '../../src/theme/colors';
import { FONT_FAMILIES } from '../../src/theme/typography';
import {
  createProjectCopy,
  listLibraryManifestPaths,
  readText,
  readXml,
  runPrebuild,
} from './androidProject';

const RELEASE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.PACKAGE_USAGE_STATS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const MAIN_ACTIVITY_PATH = 'src/main/java/app/dorong/MainActivity.kt';

let projectDirectory: string;
let appDirectory: string;
let appManifest;
let allManifests;

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';
const readResource = (name) => readXml(appDirectory, 'src/main/res', name);

async function readResourceValues(name, type) {
  const { resources } = await readResource(name);
  return Object.fromEntries(resources[type].map((item) => [item.$.name, item._]));
}

function listComponents(type) {
  return allManifests.flatMap((manifest) => manifest.application?.[0][type] ?? []);
}

beforeAll(async () => {
  projectDirectory = createProjectCopy();
  appDirectory = path.join(projectDirectory, 'android/app');
  runPrebuild(projectDirectory);
  const paths = [
    path.join(appDirectory, 'src/main/AndroidManifest.xml'),
    ...listLibraryManifestPaths(),
  ];
  allManifests = await Promise.all(paths.map(async (file) => (await readXml(file)).manifest));
  [appManifest] = allManifests;
}, 180_000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('release manifest', () => {
  it('keeps only the permissions that Dorong uses', () => {
    const removedNames = appManifest['uses-permission'].filter(isRemoved).map(getName);
    const keptNames = allManifests
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .map(getName)
      .filter((name) => !removedNames.includes(name));
    expect([...new Set(keptNames)].sort()).toEqual(RELEASE_PERMISSIONS);
  });

  it.each(RELEASE_PERMISSIONS)('has the purpose of %s in docs/privacy.md', (name) => {
    expect(readText('docs/privacy.md')).toContain(`\`${name.split('.').pop()}\``);
  });

  it('exports only the launcher activity', () => {
    const exportedNames = ['activity', 'activity-alias', 'service', 'receiver', 'provider']
      .flatMap(listComponents)
      .filter((component) => component.$['android:exported'] === 'true')
      .map(getName);
    expect(exportedNames).toEqual(['.MainActivity']);
  });

  it('removes the exported push receiver of Firebase', () => {
    expect(listComponents('receiver').filter(isRemoved).map(getName)).toContain(
      'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    );
  });

  it('opens only the dorong scheme', () => {
    const schemes = appManifest.application[0].activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$['android:scheme']);
    expect(schemes).toEqual(['dorong']);
  });

  it('turns Auto Backup off and names the extraction rules', () => {
    expect(appManifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the stored data from %s', async (type) => {
    const [rules] = (await readResource('xml/data_extraction_rules.xml'))['data-extraction-rules'][
      type
    ];
    expect(rules.exclude.map((rule) => rule.$)).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' })),
      ),
    );
  });

  it('declares the foreground service as specialUse, with its subtype', () => {
    const service = listComponents('service').find(
      (item) => item.$['android:foregroundServiceType'],
    );
    expect(service.$['android:foregroundServiceType']).toBe('specialUse');
    expect(service.property.map(getName)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
  });

  it('holds the icon entry that the status notification reads', () => {
    const source = readText(
      'modules/status-service/android/src/main/java/expo/modules/statusservice/NotificationFactory.kt',
    );
    const [, iconKey] = source.match(/APP_ICON_KEY = "(.+)"/);
    expect(listComponents('meta-data').map(getName)).toContain(iconKey);
  });
});

describe('build types', () => {
  const readBuildTypes = () => readText(appDirectory, 'build.gradle').split('buildTypes {')[1];

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (sourceSet) => {
    const { manifest } = await readXml(appDirectory, 'src', sourceSet, 'AndroidManifest.xml');
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
    });
  });

  it('gives the debug build the application id that `npm run android` launches', () => {
    const [, releaseId] = readText(appDirectory, 'build.gradle').match(/applicationId '(.+)'/);
    const [, suffix] = readBuildTypes().match(/debug \{\s+applicationIdSuffix '(.+)'/);
    expect(readText('package.json')).toContain(`--app-id ${releaseId}${suffix}"`);
  });

  it('signs a release with the release configuration only', () => {
    const releaseBlock = readBuildTypes().split('release {')[1];
    expect(releaseBlock.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  it('takes the release keystore from the properties in docs/building.md', () => {
    const listProperties = (text) => [...new Set(text.match(/DORONG_KEY\w+/g))].sort();
    const properties = listProperties(readText(appDirectory, 'build.gradle'));
    expect(properties).toHaveLength(4);
    expect(listProperties(readText('docs/building.md'))).toEqual(properties);
  });

  it('takes the version name and code from package.json', () => {
    const [major, minor, patch] = version.split('.').map(Number);
    const buildGradle = readText(appDirectory, 'build.gradle');
    expect(buildGradle).toContain(`versionName "${version}"`);
    expect(buildGradle).toContain(`versionCode ${major * 10_000 + minor * 100 + patch}\n`);
  });

  it.each(['expo.sqlite.useSQLCipher=true', 'android.minSdkVersion=29'])('sets %s', (property) => {
    expect(readText(appDirectory, '../gradle.properties').split('\n')).toContain(property);
  });

  it('gives the same files when prebuild runs over its own output', () => {
    const readFiles = () =>
      [
        'build.gradle',
        'src/main/AndroidManifest.xml',
        'src/debug/AndroidManifest.xml',
        MAIN_ACTIVITY_PATH,
      ].map((name) => readText(appDirectory, name).split('\n').sort());
    const firstFiles = readFiles();
    runPrebuild(projectDirectory, '--no-clean');
    expect(readFiles()).toEqual(firstFiles);
  });
});

describe('main activity', () => {
  it.each([
    ['refreshes the colour scheme on resume', 'reactHost?.onConfigurationChanged(this)'],
    ['restyles the navigation bar for a new night mode', 'isAppearanceLightNavigationBars'],
  ])('%s', (_behaviour, expectedCode) => {
    expect(readText(appDirectory, MAIN_ACTIVITY_PATH)).toContain(expectedCode);
  });
});

describe('resources', () => {
  it('turns right-to-left layout off', async () => {
    const strings = await readResourceValues('values/strings.xml', 'string');
    expect(strings.ExpoLocalization_supportsRTL).toBe('false');
  });

  it('names the app Dorong, and 도롱 in Korean', async () => {
    expect((await readResourceValues('values/strings.xml', 'string')).app_name).toBe('Dorong');
    expect((await readResourceValues('values-b+ko/strings.xml', 'string')).app_name).toBe('"도롱"');
  });

  it('has a Korean value for exactly the translatable strings', async () => {
    const { resources } = await readResource('values/strings.xml');
    const translatableNames = resources.string
      .filter((item) => item.$.translatable !== 'false')
      .map((item) => item.$.name);
    const koreanValues = await readResourceValues('values-b+ko/strings.xml', 'string');
    expect(Object.keys(koreanValues).sort()).toEqual(translatableNames.sort());
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('shows the %s splash screen on the background of that theme', async (scheme, directory) => {
    const colors = await readResourceValues(`${directory}/colors.xml`, 'color');
    expect(colors.splashscreen_background).toBe(PALETTES[scheme].background);
  });

  it('tints goal notices with the primary colour', async () => {
    const colors = await readResourceValues('values/colors.xml', 'color');
    expect(colors.notification_icon_color).toBe(PALETTES.light.primary);
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readResource('mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon['adaptive-icon']).toHaveProperty('monochrome');
  });

  it('embeds each font of the theme under its family name', () => {
    expect(fs.readdirSync(path.join(appDirectory, 'src/main/assets/fonts')).sort()).toEqual(
      Object.values(FONT_FAMILIES)
        .map((family) => `${family}.ttf`)
        .sort(),
    );
  });

  it('offers a resizable widget with a description and a preview', async () => {
    const provider = await readResource('xml/widgetprovider_balance.xml');
    expect(provider['appwidget-provider'].$).toMatchObject({
      'android:resizeMode': 'horizontal|vertical',
      'android:description': '@string/widget_balance_description',
      'android:previewImage': '@drawable/balance_preview',
    });
  });
});
