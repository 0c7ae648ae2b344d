// Usage: killedProcess.ts filePath operationName statementIndex
// Sends itself SIGKILL while SQLCipher's thread runs that statement of the operation.
import { interceptStatements } from '../__tests__/support/interceptStatements';
import { createDevice, OPERATIONS, type OperationName } from './interruptedOperations';
import { SqlCipherDriver } from './SqlCipherDriver';

async function runUntilKilled([filePath, operationName, statementIndex]: string[]): Promise<void> {
  let remainingCount = Infinity;
  const device = createDevice(
    interceptStatements(new SqlCipherDriver(filePath!), () => {
      if (remainingCount-- === 0) setImmediate(() => process.kill(process.pid, 'SIGKILL'));
    }),
  );
  // A small cache makes the open transaction spill its pages to the write-ahead log.
  await device.database.read((sql) => sql.execute('PRAGMA cache_size = 5'));
  remainingCount = Number(statementIndex);
  await OPERATIONS[operationName as OperationName](device);
}

void runUntilKilled(process.argv.slice(2));
