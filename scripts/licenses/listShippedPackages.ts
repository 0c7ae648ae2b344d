import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PACKAGE_DIRECTORY = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;
// The development client, which release builds leave out.
const DEBUG_ONLY_MODULE = /^expo-dev-/;

function listBundledPackages(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dorong-export-'));
  try {
    execSync(
      `npx expo export --platform android --no-bytecode --source-maps --output-dir "${outputDirectory}"`,
      { stdio: 'inherit' },
    );
    const mapPath = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).find(
      (filePath) => filePath.endsWith('.map'),
    )!;
    const sourceMap: { sources: string[] } = JSON.parse(
      readFileSync(path.join(outputDirectory, mapPath), 'utf8'),
    );
    return sourceMap.sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function listAutolinkedPackages(): string[] {
  const modules: Record<string, { path: string }> = JSON.parse(
    execSync('npx expo-modules-autolinking search --platform android --json', { encoding: 'utf8' }),
  );
  return Object.entries(modules)
    .filter(([name]) => !DEBUG_ONLY_MODULE.test(name))
    .map(([, module]) => path.relative('.', module.path))
    .filter((directory) => directory.startsWith('node_modules'));
}

/** Returns the directory of each npm package whose JavaScript or native code a release holds. */
export function listShippedPackages(): string[] {
  return [...new Set([...listBundledPackages(), ...listAutolinkedPackages()])];
}
