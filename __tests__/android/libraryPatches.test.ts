import { readText, runAutolinking } from './androidProject';

describe('expo-background-task', () => {
  const scheduler = readText(
    'node_modules/expo-background-task/android/src/main/java/expo/modules/backgroundtask',
    'BackgroundTaskScheduler.kt',
  );

  it('schedules its worker without a network constraint', () => {
    expect(scheduler).not.toMatch(/NetworkType|setConstraints/);
  });

  it('ignores finished runs when it looks for the scheduled one', () => {
    expect(scheduler).toContain('workInfos.firstOrNull { !it.state.isFinished }');
  });

  it('is built from the patched source, not from its prebuilt archive', () => {
    expect(runAutolinking('resolve').configuration.buildFromSource).toContain(
      'expo-background-task',
    );
  });
});

describe('expo-modules-core', () => {
  it('keeps the JavaScript runtime after a background task', () => {
    const loader = readText(
      'node_modules/expo-modules-core/android/src/main/java/expo/modules/adapters/react/apploader',
      'RNHeadlessAppLoader.kt',
    );
    expect(loader).not.toContain('reactHost.destroy');
  });

  it('has no prebuilt archive that would replace the patched source', () => {
    const { android } = JSON.parse(
      readText('node_modules/expo-modules-core/expo-module.config.json'),
    );
    expect(android).not.toHaveProperty('publication');
  });
});

describe('react-native-android-widget', () => {
  const sourceDirectory = 'node_modules/react-native-android-widget/android/src/main';
  const readJava = (name) => readText(sourceDirectory, 'java/com/reactnativeandroidwidget', name);

  it.each(['AndroidManifest.xml', 'AndroidManifestNew.xml'])(
    'declares no provider in %s',
    (name) => {
      expect(readText(sourceDirectory, name)).not.toContain('<provider');
    },
  );

  it('writes no image file when it draws a widget', () => {
    expect(readJava('RNWidget.java')).not.toMatch(
      /RNWidgetImageProvider|storeCollection|setImageViewUri/,
    );
  });

  it('hands the light and the dark bitmap to the launcher at a bounded size', () => {
    const [drawWidget] = readJava('RNWidget.java').match(/void drawWidget\([^]+?\n {4}\}/);
    expect(drawWidget).toContain('setImageViewBitmap');
    expect(drawWidget.match(/drawViewTo\w+/g)).toEqual(Array(2).fill('drawViewToBoundedBitmap'));
  });

  it('draws a widget whose launcher reports no size', () => {
    expect(readJava('RNWidgetUtil.java')).toContain('sizeDp > 0 ? sizeDp : FALLBACK_SIZE_DP');
  });

  it('opens a link only in Dorong', () => {
    expect(readJava('RNWidgetProvider.java')).toContain(
      'intent.setPackage(context.getPackageName())',
    );
  });
});

describe('react-native-modal', () => {
  it('does not use the deprecated InteractionManager', () => {
    expect(readText('node_modules/react-native-modal/dist/modal.js')).not.toContain(
      'InteractionManager',
    );
  });
});
