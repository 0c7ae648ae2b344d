import { z } from 'zod';
import { instantSchema, packageIdSchema } from '../fieldSchemas';

export const GRADES = ['essential', 'neutral', 'managed'] as const;
export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

export const appGradeSchema = z.object({
  packageId: packageIdSchema,
  label: z.string(),
  grade: gradeSchema,
  isCustom: z.boolean(),
  /** Null when neither the preset list nor Android's category grades the app. */
  presetGrade: gradeSchema.nullable(),
  updatedAtMs: instantSchema,
});
export type AppGrade = z.infer<typeof appGradeSchema>;

export interface InstalledApp {
  packageId: string;
  label: string;
  /** `ApplicationInfo.category`: -1 undefined, 0 game, 1 audio, 2 video, and so on. */
  category: number;
}

/** `system` marks a launcher or system surface, whose time is not recorded. */
export type PackageClass = Grade | 'system';

interface PackagePreset {
  label: string;
  packageClass: PackageClass;
}

export type PackagePresets = ReadonlyMap<string, PackagePreset>;

/** Returns the grade that "Reset to preset" restores. */
export function getDefaultGrade(app: Pick<AppGrade, 'presetGrade'>): Grade {
  return app.presetGrade ?? 'neutral';
}
