import type { PackageClass } from '../apps/appGrade';
import { SECOND_MS } from '../calendar/duration';
import { applyActivityEvent } from './activityStack';
import { EventType, type AndroidEvent } from './androidEvent';
import { INITIAL_PARSER_STATE, type ParserState } from './parserState';
import { GRADE_CHANGED } from './syntheticEvents';
import type { Session, UsageEvent } from './usageRecords';

const MIN_SPAN_MS = SECOND_MS;
const SESSION_MERGE_WINDOW_MS = 5 * SECOND_MS;
const CHECK_LIMIT_MS = 60 * SECOND_MS;

/** Returns the class that `packageId` had at `instantMs`. */
export type ClassifyPackage = (packageId: string, instantMs: number) => PackageClass;

export interface UsageRecords {
  events: UsageEvent[];
  sessions: Session[];
}

/** `state` and the records that ended on the way to it. */
interface ParseResult extends UsageRecords {
  state: ParserState;
}

// The functions below update a `draft` that the exported function created, never its input.

function endSession(draft: ParseResult): void {
  const { session } = draft.state;
  if (!session) return;
  draft.sessions.push({ ...session, isCheck: session.endMs - session.startMs < CHECK_LIMIT_MS });
  draft.state.session = null;
}

function endSpan(draft: ParseResult, endMs: number): void {
  const { state } = draft;
  const { span, session, screen } = state;
  state.span = null;
  if (!span || !screen || endMs - span.startMs < MIN_SPAN_MS) return;

  draft.events.push({
    kind: 'foreground',
    packageId: span.packageId,
    startMs: span.startMs,
    endMs,
  });
  state.screen = { ...screen, hasSession: true };
  const extendsSession =
    session?.packageId === span.packageId &&
    session.grade === span.grade &&
    span.startMs - session.endMs < SESSION_MERGE_WINDOW_MS;
  if (extendsSession) {
    state.session = { ...session, endMs };
  } else {
    endSession(draft);
    state.session = { ...span, endMs };
  }
}

function endScreenSpan(draft: ParseResult, endMs: number): void {
  endSpan(draft, endMs);
  endSession(draft);
  const { screen } = draft.state;
  if (!screen || endMs <= screen.startMs) return;
  const kind = screen.isOn ? 'screenOn' : 'screenOff';
  draft.events.push({ kind, packageId: null, startMs: screen.startMs, endMs });
}

function recordUnlock(draft: ParseResult, instantMs: number): void {
  draft.events.push({ kind: 'unlock', packageId: null, startMs: instantMs, endMs: instantMs });
}

function setScreen(draft: ParseResult, isOn: boolean, instantMs: number): void {
  const { state } = draft;
  state.lastScreenEventMs = instantMs;
  if (!isOn) state.stack = [];
  if (state.screen?.isOn === isOn) return;

  endScreenSpan(draft, instantMs);
  if (state.screen?.hasSession && !state.hasKeyguard) recordUnlock(draft, instantMs);
  state.screen = { isOn, startMs: instantMs, hasSession: false };
}

/** Makes `span` follow the top of the stack. */
function updateSpan(draft: ParseResult, instantMs: number, classify: ClassifyPackage): void {
  const { state } = draft;
  const packageId = state.screen?.isOn ? state.stack.at(-1)?.packageId : undefined;
  if (packageId === state.span?.packageId) return;

  endSpan(draft, instantMs);
  if (packageId === undefined) return;
  const packageClass = classify(packageId, instantMs);
  if (packageClass !== 'system')
    state.span = { packageId, grade: packageClass, startMs: instantMs };
}

function applyEvent(draft: ParseResult, event: AndroidEvent): void {
  const { state } = draft;
  switch (event.eventType) {
    case EventType.ACTIVITY_RESUMED:
    case EventType.ACTIVITY_PAUSED:
    case EventType.ACTIVITY_STOPPED:
      state.stack = applyActivityEvent(state.stack, event);
      break;
    case EventType.SCREEN_INTERACTIVE:
    case EventType.DEVICE_STARTUP:
      setScreen(draft, true, event.timestampMs);
      break;
    case EventType.SCREEN_NON_INTERACTIVE:
    case EventType.DEVICE_SHUTDOWN:
      setScreen(draft, false, event.timestampMs);
      break;
    case EventType.KEYGUARD_SHOWN:
      state.hasKeyguard = true;
      break;
    case EventType.KEYGUARD_HIDDEN:
      state.hasKeyguard = true;
      if (state.screen) recordUnlock(draft, event.timestampMs);
      break;
    case GRADE_CHANGED:
      if (state.span?.packageId === event.packageId) endSpan(draft, event.timestampMs);
      break;
  }
}

/** Reduces `events`, which follow `state` at `startMs` in time order. */
export function parseEvents(
  state: ParserState,
  startMs: number,
  events: readonly AndroidEvent[],
  classify: ClassifyPackage,
): ParseResult {
  const draft: ParseResult = { state: { ...state }, events: [], sessions: [] };
  updateSpan(draft, startMs, classify);
  for (const event of events) {
    applyEvent(draft, event);
    updateSpan(draft, event.timestampMs, classify);
  }
  return draft;
}

/** Returns the records still open in `state`, cut at `nowMs`. */
export function listOpenRecords(state: ParserState, nowMs: number): UsageRecords {
  const draft: ParseResult = { state: { ...state }, events: [], sessions: [] };
  endScreenSpan(draft, nowMs);
  return {
    events: draft.events,
    sessions: draft.sessions.map((session) =>
      session.endMs === nowMs ? { ...session, isCheck: false } : session,
    ),
  };
}

/**
 * Returns the state from which recording starts at `startMs`. `earlierEvents` tell whether the
 * screen is on and which app is on top; none of their time is recorded.
 */
export function primeParser(earlierEvents: readonly AndroidEvent[], startMs: number): ParserState {
  const { state } = parseEvents(INITIAL_PARSER_STATE, startMs, earlierEvents, () => 'system');
  return { ...state, screen: state.screen && { ...state.screen, startMs } };
}
