import { z } from 'zod';
import { gradeSchema } from '../apps/appGrade';
import { instantSchema, packageIdSchema } from '../fieldSchemas';
import { activityStackSchema } from './activityStack';
import { sessionSchema } from './usageRecords';

export const parserStateSchema = z.object({
  /** The running screen-on or screen-off span. Null until the first screen event. */
  screen: z
    .object({ isOn: z.boolean(), startMs: instantSchema, hasSession: z.boolean() })
    .nullable(),
  stack: activityStackSchema,
  /** The running foreground span. Null on a launcher or system surface. */
  span: z
    .object({ packageId: packageIdSchema, grade: gradeSchema, startMs: instantSchema })
    .nullable(),
  /** The newest session of this screen-on span, which a later span can still extend. */
  session: sessionSchema.omit({ isCheck: true }).nullable(),
  /** False until a keyguard event shows that the phone has a lock screen. */
  hasKeyguard: z.boolean(),
  lastScreenEventMs: instantSchema.nullable(),
});
export type ParserState = z.infer<typeof parserStateSchema>;

export const INITIAL_PARSER_STATE: ParserState = {
  screen: null,
  stack: [],
  span: null,
  session: null,
  hasKeyguard: false,
  lastScreenEventMs: null,
};
