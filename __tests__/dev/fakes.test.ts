import initSqlJs from 'sql.js';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { SqlJsDriver } from '../../dev/fakes/SqlJsDriver';
import { WebCryptography } from '../../dev/fakes/WebCryptography';

describe('FakeClock', () => {
  it.each([
    ['UTC', '2026-01-01T00:00Z', 0],
    ['Asia/Kathmandu', '2026-01-01T00:00Z', 345],
    ['America/New_York', '2026-03-08T06:59Z', -300],
    ['America/New_York', '2026-03-08T07:00Z', -240],
  ])('returns the offset of %s at %s', (timeZoneName, instant, expectedMinutes) => {
    const clock = new FakeClock(0, timeZoneName);
    expect(clock.getUtcOffsetMinutes(Date.parse(instant))).toBe(expectedMinutes);
  });
});

describe('SqlJsDriver', () => {
  async function createDriverWithRow() {
    const driver = new SqlJsDriver(await initSqlJs());
    const connection = await driver.open();
    await connection.execute("PRAGMA key = 'first'");
    await connection.execute('CREATE TABLE sample (instant_ms INTEGER) STRICT');
    await connection.execute('INSERT INTO sample VALUES (?1)', [1_800_000_000_000]);
    await connection.close();
    return driver;
  }

  it('keeps its rows after a close', async () => {
    const connection = await (await createDriverWithRow()).open();
    await connection.execute("PRAGMA key = 'first'");
    expect(await connection.selectRows('SELECT * FROM sample')).toEqual([
      { instant_ms: 1_800_000_000_000 },
    ]);
  });

  it('refuses another key', async () => {
    const connection = await (await createDriverWithRow()).open();
    await connection.execute("PRAGMA key = 'second'");
    await expect(connection.selectRows('SELECT * FROM sample')).rejects.toThrow('not a database');
  });
});

describe('WebCryptography', () => {
  it('decrypts with a derived key what it encrypted', async () => {
    const cryptography = new WebCryptography();
    const bytes = Uint8Array.of(1, 2, 3);
    const key = await cryptography.deriveKey('00ff', bytes, 10);
    const sealed = await cryptography.encrypt(key, bytes, bytes);
    expect(await cryptography.decrypt(key, sealed, bytes)).toEqual(bytes);
  });
});
