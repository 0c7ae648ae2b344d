import { computeMinuteDeltas, type MinuteDelta } from '../balance/minuteDeltas';
import { listActivitySpans } from '../balance/rates';
import { floorToMinute } from '../calendar/duration';
import type { AndroidEvent } from './androidEvent';
import {
  listOpenRecords,
  parseEvents,
  primeParser,
  type ClassifyPackage,
  type UsageRecords,
} from './parseEvents';
import type { ParserState } from './parserState';
import { countEventsThrough, sliceEvents } from './syntheticEvents';
import { PROVISIONAL_MS, type Tracking } from './tracking';

/** Everything that is derived from the old checkpoint up to an instant. */
export interface TimelineStep extends UsageRecords {
  minutes: MinuteDelta[];
  tracking: Tracking;
}

/** Returns the parser's state at the checkpoint. `events` are in time order. */
export function getCheckpointState(
  tracking: Tracking,
  events: readonly AndroidEvent[],
): ParserState {
  const { parser, checkpointMs } = tracking;
  return (
    parser ?? primeParser(events.slice(0, countEventsThrough(events, checkpointMs)), checkpointMs)
  );
}

function listMinutes(records: UsageRecords, checkpointMs: number, endMs: number): MinuteDelta[] {
  // Records begin at the first screen event, and cover every instant from there on.
  const dataStartMs = records.events.reduce((min, event) => Math.min(min, event.startMs), endMs);
  return computeMinuteDeltas(
    listActivitySpans(records.sessions, records.events),
    floorToMinute(Math.max(checkpointMs, dataStartMs)),
    floorToMinute(endMs),
  );
}

/** Derives the timeline from the checkpoint to `endMs`, and moves the checkpoint up behind it. */
export function advanceTimeline(
  tracking: Tracking,
  events: readonly AndroidEvent[],
  endMs: number,
  classify: ClassifyPackage,
): TimelineStep {
  const oldCheckpointMs = tracking.checkpointMs;
  const checkpointMs = Math.max(oldCheckpointMs, floorToMinute(endMs) - PROVISIONAL_MS);

  const final = parseEvents(
    getCheckpointState(tracking, events),
    oldCheckpointMs,
    sliceEvents(events, oldCheckpointMs, checkpointMs),
    classify,
  );
  const provisional = parseEvents(
    final.state,
    checkpointMs,
    sliceEvents(events, checkpointMs, endMs - 1),
    classify,
  );
  const parts = [final, provisional, listOpenRecords(provisional.state, endMs)];
  const records = {
    events: parts.flatMap((part) => part.events),
    sessions: parts.flatMap((part) => part.sessions),
  };

  return {
    ...records,
    minutes: listMinutes(records, oldCheckpointMs, endMs),
    tracking: {
      ...tracking,
      lastProcessedAtMs: endMs,
      checkpointMs,
      // A state that was primed inside the provisional minutes can still miss late events.
      parser: checkpointMs > oldCheckpointMs ? final.state : tracking.parser,
      gradeChanges: tracking.gradeChanges.filter(({ changedAtMs }) => changedAtMs > checkpointMs),
    },
  };
}
