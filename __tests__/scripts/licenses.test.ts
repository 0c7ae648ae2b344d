import thirdParty from '../../assets/thirdPartyNotices.json';
import { dependencies } from '../../package.json';
import { parseLicenseText } from '../../scripts/licenses/parseLicenseText';

const UNSHIPPED_DEPENDENCIES = ['expo-build-properties', 'expo-dev-client', 'patch-package'];

describe('thirdPartyNotices.json, written by `npm run licenses`', () => {
  it('covers every dependency that a release holds', () => {
    const names = [...thirdParty.notices.map(({ name }) => name), ...UNSHIPPED_DEPENDENCIES];

    expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
  });

  it('gives every notice a copyright line and terms', () => {
    const incompleteNotices = thirdParty.notices.filter(
      ({ copyright, termsIndex }) => !copyright || !thirdParty.terms[termsIndex],
    );

    expect(incompleteNotices).toEqual([]);
  });
});

describe('parseLicenseText', () => {
  it('separates the copyright lines from the terms', () => {
    expect(parseLicenseText('MIT License\n\nCopyright (c) A\nCopyright 2020 B\n\nUse it.')).toEqual(
      { copyright: 'Copyright (c) A\nCopyright 2020 B', terms: 'Use it.' },
    );
  });

  it('joins wrapped lines, including one that starts with "copyright"', () => {
    expect(parseLicenseText('Keep the\r\ncopyright notice.\r\n\r\nNo warranty.').terms).toBe(
      'Keep the copyright notice.\n\nNo warranty.',
    );
  });
});
