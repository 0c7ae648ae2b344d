import { GRADES, type PackagePresets } from './appGrade';
import labelsByClass from './packagePresets.json';

/** Model-labelled grades of popular apps, and the known launchers and system surfaces. */
export const PACKAGE_PRESETS: PackagePresets = new Map(
  [...GRADES, 'system' as const].flatMap((packageClass) =>
    Object.entries(labelsByClass[packageClass]).map(
      ([packageId, label]) => [packageId, { label, packageClass }] as const,
    ),
  ),
);
