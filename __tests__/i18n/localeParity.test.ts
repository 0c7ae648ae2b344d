import * as en from '../../src/i18n/locales/en';
import * as ko from '../../src/i18n/locales/ko';

function listEntries(node: unknown, path: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    listEntries(child, [...path, key]),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.+?\}\}/g))].sort();
}

const english = new Map(listEntries({ ...en }));
const korean = new Map(listEntries({ ...ko }));

describe('the locales', () => {
  it('have the same keys, without the singular forms that Korean lacks', () => {
    const expectedKeys = [...english.keys()].filter((key) => !key.endsWith('_one'));
    expect([...korean.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it('interpolate the same values', () => {
    const mismatches = [...korean].filter(
      ([key, text]) =>
        listPlaceholders(text).join() !== listPlaceholders(english.get(key) ?? '').join(),
    );
    expect(mismatches).toEqual([]);
  });

  it('have a singular form for each English plural', () => {
    const pluralKeys = [...english.keys()].filter((key) => key.endsWith('_other'));
    expect(pluralKeys.filter((key) => !english.has(key.replace(/_other$/, '_one')))).toEqual([]);
  });

  it('have no Hangul in English', () => {
    expect([...english].filter(([, text]) => /\p{Script=Hangul}/u.test(text))).toEqual([]);
  });

  it('close every emphasis tag', () => {
    const unbalanced = [...english, ...korean].filter(([, text]) =>
      /<\/?em>/.test(text.replace(/<em>[^<]+<\/em>/g, '')),
    );
    expect(unbalanced).toEqual([]);
  });
});

it.each([
  ['연속 달성', /연속 기록/],
  ['회', /\}\}번/],
  ['업데이트', /갱신/],
  ['그래프', /차트/],
  ['도롱이', /도롱뇽/],
  ['차단', /막지|잠그지/],
  ['화면 사용', /화면 시간/],
])('Korean uses the term %s and not its synonym %p', (_term, synonym) => {
  expect([...korean].filter(([, text]) => synonym.test(text))).toEqual([]);
});
