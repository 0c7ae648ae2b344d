import type { DatabaseDriver, SqlValue } from '../../src/services/Database';

/** Returns `driver` with `beforeStatement` awaited before each statement. A rejection fails it. */
export function interceptStatements(
  driver: DatabaseDriver,
  beforeStatement: (statement: string) => unknown,
): DatabaseDriver {
  return {
    hasFile: () => driver.hasFile(),
    deleteFiles: () => driver.deleteFiles(),
    async open() {
      const connection = await driver.open();
      return {
        close: () => connection.close(),
        async execute(statement, parameters) {
          await beforeStatement(statement);
          await connection.execute(statement, parameters);
        },
        async selectRows<Row>(statement: string, parameters?: SqlValue[]) {
          await beforeStatement(statement);
          return connection.selectRows<Row>(statement, parameters);
        },
      };
    },
  };
}
