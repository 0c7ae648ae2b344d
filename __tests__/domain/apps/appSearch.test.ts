import { createSearchKeys, searchApps } from '../../../src/domain/apps/appSearch';

function searchLabels(labels, query) {
  const apps = labels.map((label) => ({ label, searchKeys: createSearchKeys(label) }));
  return searchApps(apps, query).map((app) => app.label);
}

describe('searchApps', () => {
  it.each([
    ['case', 'YouTube', 'youTUBE'],
    ['an accent in the label', 'Pokémon GO', 'pokemon'],
    ['an accent in the query', 'Cafe', 'café'],
    ['a stroke through a letter', 'Điện thoại', 'dien thoai'],
    ['stray spaces', 'Google Maps', '  goo gle   maps '],
    ['a missing space', '네이버 지도', '네이버지도'],
    ['a hyphen', 'Wi-Fi', 'wifi'],
    ['the kind of apostrophe', 'McDonald’s', "mcdonald's"],
    ['full-width letters', 'LINE', 'ｌｉｎｅ'],
    ['a decomposed label', '카카오톡'.normalize('NFD'), '카카오'],
    ['a decomposed query', '카카오톡', '카카오'.normalize('NFD')],
  ])('ignores %s', (_, label, query) => {
    expect(searchLabels([label, 'Other'], query)).toEqual([label]);
  });

  it.each([
    ['카카오톡', ['ㅋ', '카', '캌', '카카', '카캉', '카카오', '카카옽', '카카오토', '카카오톡']],
    ['전화', ['ㅈ', '저', '전', '젆', '전호', '전화']],
    ['갤러리', ['ㄱ', '개', '갤', '갤ㄹ', '갤러', '갤럴', '갤러리']],
    ['웹툰', ['ㅇ', '우', '웨', '웹', '웹ㅌ', '웹투', '웹툰']],
    ['토스', ['ㅌ', 'ㅌㆍ', '토', '톳', '토스']],
  ])('matches %s at every step of its composition', (label, queries) => {
    expect(queries.filter((query) => searchLabels([label], query).length === 0)).toEqual([]);
  });

  it.each([
    ['ㅋㅋㅇㅌ', '카카오톡'],
    ['ㅈㄷ', '네이버 지도'],
    ['ㄳ', '검색'],
    ['ㅄ', '버스'],
    ['ㅀ', '로한'],
    ['tㅁ', 'T맵'],
  ])('reads %s as the initial consonants of %s', (query, label) => {
    expect(searchLabels([label, '은행'], query)).toEqual([label]);
  });

  it('does not match a lone consonant against a final', () => {
    expect(searchLabels(['은행', '뉴스'], 'ㄴ')).toEqual(['뉴스']);
  });

  it('treats pattern syntax as text', () => {
    expect(searchLabels(['C++ (beta)', 'Chat'], '+ (')).toEqual(['C++ (beta)']);
  });

  it('returns every app in order for a blank query', () => {
    expect(searchLabels(['B', 'A'], '  ')).toEqual(['B', 'A']);
  });
});
