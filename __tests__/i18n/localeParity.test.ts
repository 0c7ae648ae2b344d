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
