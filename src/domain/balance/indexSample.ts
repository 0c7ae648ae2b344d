import { z } from 'zod';
import { instantSchema, packageIdSchema } from '../fieldSchemas';
import { balanceIndexSchema } from './balanceIndex';

const minuteDeltaSchema = z.number().min(-1).max(1);

export const indexSampleSchema = z.object({
  /** The start of the completed minute. */
  minuteMs: instantSchema,
  value: balanceIndexSchema,
  delta: minuteDeltaSchema,
  /** The part of `delta` that remained after clamping to 1–99. */
  appliedDelta: minuteDeltaSchema,
  cause: z.enum(['managedUse', 'neutralUse', 'rest', 'deepRest', 'none']),
  packageId: packageIdSchema.nullable(),
});
export type IndexSample = z.infer<typeof indexSampleSchema>;
export type Cause = IndexSample['cause'];
