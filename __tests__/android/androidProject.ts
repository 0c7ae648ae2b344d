import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readText(...segments: string[]) {
  return fs.readFileSync(path.resolve(PROJECT_ROOT, ...segments), 'utf8');
}

export function readXml(...segments: string[]): Promise<any> {
  return XML.parseXMLAsync(readText(...segments));
}

function runCommand(command: string, args: string[], cwd = PROJECT_ROOT) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
  });
}

/** Returns a temporary project root that holds what `expo prebuild` reads. */
export function createProjectCopy() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dorong-prebuild-'));
  for (const name of ['package.json', 'app.config.ts']) {
    fs.copyFileSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins']) {
    fs.symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name), 'junction');
  }
  return directory;
}

export function runPrebuild(directory: string, ...options: string[]) {
  runCommand('expo', ['prebuild', '--platform', 'android', '--no-install', ...options], directory);
}

export function runAutolinking(command: 'resolve' | 'react-native-config') {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args));
}

/** Returns the main manifests of the local modules and of every autolinked library. */
export function listLibraryManifestPaths(): string[] {
  const expoDirectories = runAutolinking('resolve').modules.flatMap((module) =>
    module.projects.map((project) => project.sourceDir),
  );
  const reactNativeDirectories = Object.values<any>(
    runAutolinking('react-native-config').dependencies,
  ).map((dependency) => dependency.platforms.android.sourceDir);
  return [...new Set<string>([...expoDirectories, ...reactNativeDirectories])]
    .flatMap((directory) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) =>
        path.join(directory, 'src/main', name),
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
}
