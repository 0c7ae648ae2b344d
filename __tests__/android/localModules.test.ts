// The Kotlin is not compiled in tests, so these compare the names that join it to TypeScript.
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, readText, runAutolinking } from './androidProject';

const MODULE_NAMES = fs
  .readdirSync(path.join(PROJECT_ROOT, 'modules'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function readKotlinClass(moduleName, className) {
  const relativePath = `${className.replaceAll('.', '/')}.kt`;
  return readText('modules', moduleName, 'android/src/main/java', relativePath);
}

function getModuleClassName(moduleName) {
  return JSON.parse(readText('modules', moduleName, 'expo-module.config.json')).android.modules[0];
}

let linkedClassNames;

beforeAll(() => {
  linkedClassNames = runAutolinking('resolve')
    .modules.flatMap((module) => module.projects)
    .flatMap((project) => project.modules)
    .map((module) => module.classifier);
});

describe.each(MODULE_NAMES)('%s', (moduleName) => {
  const className = getModuleClassName(moduleName);
  const kotlinSource = readKotlinClass(moduleName, className);
  const bindingSource = readText('modules', moduleName, 'index.ts');

  it('is autolinked', () => {
    expect(linkedClassNames).toContain(className);
  });

  it('declares the class that autolinking names', () => {
    const [, packageName, simpleName] = kotlinSource.match(
      /^package (\S+)[^]*^class (\w+) : Module/m,
    );
    expect(`${packageName}.${simpleName}`).toBe(className);
  });

  it('has the name that its binding requires', () => {
    const [, nativeName] = kotlinSource.match(/\bName\("(\w+)"\)/);
    expect(bindingSource).toContain(`>('${nativeName}')`);
  });

  it('defines each function of its binding, as synchronous or asynchronous', () => {
    expect({
      asynchronous: listMatches(kotlinSource, /\bAsyncFunction(?:<.+>)?\("(\w+)"\)/g),
      synchronous: listMatches(kotlinSource, /\bFunction\("(\w+)"\)/g),
    }).toEqual({
      asynchronous: listMatches(bindingSource, /^ {2}(\w+)\(.*\): Promise</gm),
      synchronous: listMatches(bindingSource, /^ {2}(\w+)\(.*\): (?!Promise)/gm),
    });
  });
});

it.each([
  ['edge-light', 'expo.modules.edgelight', 'Glow', 'EdgeLight'],
  ['status-service', 'expo.modules.statusservice', 'StatusNotification', 'StatusService'],
])(
  'gives the record of %s the fields of its interface',
  (moduleName, packageName, record, file) => {
    const [, members] = readText(`src/services/${file}.ts`).match(
      `interface ${record} \\{([^]+?)\\n\\}`,
    );
    const kotlinSource = readKotlinClass(moduleName, `${packageName}.${record}`);
    expect(listMatches(kotlinSource, /@Field var (\w+)/g)).toEqual(
      listMatches(members, /^ {2}(\w+):/gm),
    );
  },
);

it('starts the headless task under the key that index.ts registers', () => {
  const source = readKotlinClass('status-service', 'expo.modules.statusservice.HeadlessTaskRunner');
  const [, taskKey] = source.match(/TASK_KEY = "(\w+)"/);
  expect(readText('modules/status-service/index.ts')).toContain(`SERVICE_TASK_KEY = '${taskKey}'`);
});

it('gives the service no means to wake a sleeping phone', () => {
  const directory = 'modules/status-service/android/src/main/java/expo/modules/statusservice';
  const sources = fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .map((fileName) => readText(directory, fileName));
  expect(sources.join()).not.toMatch(/AlarmManager|JobScheduler|WorkManager|WakeLock/);
});

it('truncates the document, so that a backup saved over a larger file has no trailing bytes', () => {
  const source = readKotlinClass('document-writer', getModuleClassName('document-writer'));
  expect(listMatches(source, /openOutputStream\((.*?)\)/g)).toEqual(['uri, "rwt"', 'uri, "wt"']);
});
