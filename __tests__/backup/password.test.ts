import { isPasswordLongEnough, newPasswordSchema } from '../../src/domain/backupPassword';
import { exportBytes, openBytes, reduceKeyIterations } from '../support/backups';
import { createTestPhone } from '../support/createTestPhone';

const KOREAN_PASSWORD = '도롱뇽비밀번호야';
const FAMILY_EMOJI = '👨‍👩‍👧';

describe.each([
  ['decomposed Hangul', KOREAN_PASSWORD, KOREAN_PASSWORD.normalize('NFD')],
  ['a combining accent', 'caf\u00e9caf\u00e9', 'cafe\u0301cafe\u0301'],
  ['an emoji without its variation selector', 'dorong1\u2764\ufe0f', 'dorong1\u2764'],
  ['a space that the keyboard appended', 'test1234', 'test1234 '],
])('a password typed again with %s', (_name, password, retypedPassword) => {
  it('matches', () => {
    expect(newPasswordSchema.safeParse({ password, confirmation: retypedPassword }).success).toBe(
      true,
    );
  });

  it('opens the backup', async () => {
    const { services } = await createTestPhone();
    reduceKeyIterations(services);
    const bytes = await exportBytes(services, password);

    const { createdAtMs } = await openBytes(services, bytes, retypedPassword);

    expect(createdAtMs).toBe(services.clock.getNowMs());
  });
});

it.each([
  ['seven letters', 'test123', false],
  ['eight letters', 'test1234', true],
  ['seven decomposed syllables', KOREAN_PASSWORD.slice(1).normalize('NFD'), false],
  ['seven joined emoji', FAMILY_EMOJI.repeat(7), false],
  ['eight joined emoji', FAMILY_EMOJI.repeat(8), true],
  ['eight spaces', ' '.repeat(8), false],
])('counts %s as the user sees them', (_name, password, isExpectedLongEnough) => {
  expect(isPasswordLongEnough(password)).toBe(isExpectedLongEnough);
});

it('exports nothing under a short password', async () => {
  const { services } = await createTestPhone();

  await expect(exportBytes(services, 'test123')).rejects.toThrow(RangeError);
});
