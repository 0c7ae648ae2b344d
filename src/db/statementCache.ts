import type { SqlValue } from '../services/Database';

/** Routine runs use about 40 distinct statements, counting each size of a batch insert. */
export const MAX_CACHED_STATEMENTS = 64;

export interface PreparedStatement {
  /** Steps to the last row, so that the statement holds no lock afterwards. */
  selectAll(parameters: SqlValue[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

interface StatementCache {
  selectRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  finalizeAll(): Promise<void>;
}

/** SQLite frees the statement in any case; an error only repeats an earlier failure. */
async function discardStatement(prepared: PreparedStatement | undefined): Promise<void> {
  await prepared?.finalize().catch(() => undefined);
}

/**
 * Keeps the most recently used statements of one connection compiled. It holds no rows, and SQLite
 * recompiles a statement after a schema change, so nothing needs invalidating.
 */
export function createStatementCache(
  prepare: (statement: string) => Promise<PreparedStatement>,
): StatementCache {
  /** Least recently used first. A running statement is absent, so no two callers share one. */
  const idleStatements = new Map<string, PreparedStatement>();

  function takeStatement(statement: string): PreparedStatement | undefined {
    const prepared = idleStatements.get(statement);
    idleStatements.delete(statement);
    return prepared;
  }

  async function releaseStatement(statement: string, prepared: PreparedStatement): Promise<void> {
    // A PRAGMA can take effect while it is compiled, and one of them holds the key.
    if (statement.startsWith('PRAGMA') || idleStatements.has(statement)) {
      return discardStatement(prepared);
    }
    idleStatements.set(statement, prepared);
    if (idleStatements.size <= MAX_CACHED_STATEMENTS) return;
    const [oldestStatement = ''] = idleStatements.keys();
    await discardStatement(takeStatement(oldestStatement));
  }

  return {
    async selectRows<Row>(statement: string, parameters: SqlValue[] = []) {
      const prepared = takeStatement(statement) ?? (await prepare(statement));
      let rows: unknown[];
      try {
        rows = await prepared.selectAll(parameters);
      } catch (error) {
        await discardStatement(prepared);
        throw error;
      }
      await releaseStatement(statement, prepared);
      return rows as Row[];
    },

    async finalizeAll() {
      for (const statement of [...idleStatements.keys()]) {
        await discardStatement(takeStatement(statement));
      }
    },
  };
}
