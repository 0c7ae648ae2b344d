import { createStatementCache, MAX_CACHED_STATEMENTS } from '../../src/db/statementCache';

function createRecordedCache(selectAll = async () => []) {
  const prepared: string[] = [];
  const finalized: string[] = [];
  const cache = createStatementCache(async (statement) => {
    prepared.push(statement);
    return { selectAll, finalize: async () => void finalized.push(statement) };
  });
  return { ...cache, prepared, finalized };
}

it('finalizes the least recently used statement when it is full', async () => {
  const { selectRows, finalized } = createRecordedCache();
  for (let statementIndex = 0; statementIndex < MAX_CACHED_STATEMENTS; statementIndex += 1) {
    await selectRows(`SELECT ${statementIndex}`);
  }
  await selectRows('SELECT 0');
  await selectRows('SELECT NULL');
  expect(finalized).toEqual(['SELECT 1']);
});

it('keeps no PRAGMA', async () => {
  const { selectRows, finalized } = createRecordedCache();
  await selectRows('PRAGMA user_version');
  expect(finalized).toEqual(['PRAGMA user_version']);
});

it('discards a statement that failed', async () => {
  const selectAll = jest.fn().mockRejectedValueOnce(new Error('disk I/O error'));
  const { selectRows, prepared, finalized } = createRecordedCache(selectAll);
  await expect(selectRows('COMMIT')).rejects.toThrow('disk I/O error');
  await selectRows('COMMIT');
  expect({ prepared, finalized }).toEqual({
    prepared: ['COMMIT', 'COMMIT'],
    finalized: ['COMMIT'],
  });
});

it('gives each concurrent caller its own statement, and finalizes both', async () => {
  const { selectRows, finalizeAll, prepared, finalized } = createRecordedCache();
  await selectRows('SELECT ?', [0]);
  await Promise.all([selectRows('SELECT ?', [1]), selectRows('SELECT ?', [2])]);
  await finalizeAll();
  expect([prepared.length, finalized.length]).toEqual([2, 2]);
});
