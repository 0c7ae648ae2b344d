/**
 * The statements that take the database from version N to N + 1, at index N. Append only: a released
 * migration never changes. Columns carry the names of the entities' fields.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    // One JSON row for each field of AppState: settings, goals, streak and the rest.
    `CREATE TABLE app_state (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT, WITHOUT ROWID`,
    `CREATE TABLE app_grades (
      packageId TEXT PRIMARY KEY,
      label TEXT NOT NULL,
      grade TEXT NOT NULL,
      isCustom INTEGER NOT NULL,
      presetGrade TEXT,
      updatedAtMs INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE usage_events (
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      packageId TEXT,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL CHECK (endMs >= startMs)
    ) STRICT`,
    `CREATE INDEX usage_events_by_end ON usage_events (endMs)`,
    `CREATE TABLE sessions (
      id INTEGER PRIMARY KEY,
      packageId TEXT NOT NULL,
      grade TEXT NOT NULL,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL CHECK (endMs >= startMs),
      durationSec INTEGER GENERATED ALWAYS AS ((endMs - startMs) / 1000),
      isCheck INTEGER NOT NULL
    ) STRICT`,
    `CREATE INDEX sessions_by_end ON sessions (endMs)`,
    `CREATE TABLE index_samples (
      minuteMs INTEGER PRIMARY KEY,
      value INTEGER NOT NULL,
      delta REAL NOT NULL,
      appliedDelta REAL NOT NULL,
      cause TEXT NOT NULL,
      packageId TEXT
    ) STRICT`,
    `CREATE TABLE gaps (
      startMs INTEGER PRIMARY KEY,
      endMs INTEGER NOT NULL CHECK (endMs >= startMs),
      cause TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE hour_summaries (
      date TEXT NOT NULL,
      startMs INTEGER NOT NULL,
      hour INTEGER NOT NULL,
      sampleCount INTEGER NOT NULL,
      indexSum INTEGER NOT NULL,
      minIndex INTEGER,
      screenMs INTEGER NOT NULL,
      managedMs INTEGER NOT NULL,
      unlocks INTEGER NOT NULL,
      checks INTEGER NOT NULL,
      PRIMARY KEY (date, startMs)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE day_summaries (
      date TEXT PRIMARY KEY,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL CHECK (endMs >= startMs),
      sampleCount INTEGER NOT NULL,
      startIndex INTEGER,
      minIndex INTEGER NOT NULL,
      avgIndex REAL NOT NULL,
      screenMin INTEGER NOT NULL,
      managedMin INTEGER NOT NULL,
      unlocks INTEGER NOT NULL,
      checks INTEGER NOT NULL,
      goalFloor INTEGER NOT NULL,
      goalManagedMin INTEGER NOT NULL,
      goalUnlocks INTEGER NOT NULL,
      status TEXT NOT NULL,
      closed INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE app_day_summaries (
      date TEXT NOT NULL,
      packageId TEXT NOT NULL,
      durationMs INTEGER NOT NULL,
      PRIMARY KEY (date, packageId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE weekly_reports (
      weekStart TEXT PRIMARY KEY,
      dayCount INTEGER NOT NULL,
      avgIndex REAL NOT NULL,
      minIndex INTEGER NOT NULL,
      screenMin INTEGER NOT NULL,
      managedMin INTEGER NOT NULL,
      unlocks INTEGER NOT NULL,
      daysMet INTEGER NOT NULL,
      topApps TEXT NOT NULL,
      prevAvgIndex REAL
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE goal_notices (
      date TEXT NOT NULL,
      goal TEXT NOT NULL,
      PRIMARY KEY (date, goal)
    ) STRICT, WITHOUT ROWID`,
  ],
];
