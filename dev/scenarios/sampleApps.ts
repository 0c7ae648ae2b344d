import { GRADES, type Grade } from '../../src/domain/apps/appGrade';
import { CATEGORY_GAME, CATEGORY_UNDEFINED } from '../../src/domain/apps/grading';
import { PACKAGE_PRESETS } from '../../src/domain/apps/packagePresets';
import type { FakeApp } from '../fakes/FakeAppCatalog';

export const PackageId = {
  YOUTUBE: 'com.google.android.youtube',
  TIKTOK: 'com.zhiliaoapp.musically',
  INSTAGRAM: 'com.instagram.android',
  CHROME: 'com.android.chrome',
  WHATSAPP: 'com.whatsapp',
  MAPS: 'com.google.android.apps.maps',
  /** The app with a 40-character name. It is a game, so it is graded managed. */
  LONG_NAME: 'com.example.longname',
} as const;

// Package id, label, Korean label and icon colour. The generator favours the earlier rows.
const POPULAR_APPS: [string, string, string, string][] = [
  [PackageId.YOUTUBE, 'YouTube', 'YouTube', '#E62117'],
  [PackageId.INSTAGRAM, 'Instagram', 'Instagram', '#C13584'],
  [PackageId.TIKTOK, 'TikTok', '틱톡', '#25262B'],
  [PackageId.WHATSAPP, 'WhatsApp', 'WhatsApp', '#1FA855'],
  [PackageId.CHROME, 'Chrome', 'Chrome', '#2F7BE5'],
  [PackageId.MAPS, 'Maps', '지도', '#2E9E5B'],
  ['com.reddit.frontpage', 'Reddit', 'Reddit', '#F4511E'],
  ['com.netflix.mediaclient', 'Netflix', '넷플릭스', '#B20710'],
  ['com.kakao.talk', 'KakaoTalk', '카카오톡', '#B08900'],
  ['com.google.android.gm', 'Gmail', 'Gmail', '#D14836'],
  ['com.spotify.music', 'Spotify', 'Spotify', '#169C46'],
  ['com.Slack', 'Slack', 'Slack', '#611F69'],
  ['com.amazon.kindle', 'Kindle', 'Kindle', '#23527C'],
  ['com.google.android.dialer', 'Phone', '전화', '#1A73E8'],
  ['com.google.android.apps.messaging', 'Messages', '메시지', '#3D5AFE'],
  ['com.google.android.GoogleCamera', 'Camera', '카메라', '#546E7A'],
  ['com.google.android.deskclock', 'Clock', '시계', '#5C6BC0'],
  ['com.google.android.apps.walletnfcrel', 'Wallet', '월렛', '#00897B'],
  ['com.example.plantdiary', 'Plant Diary', '식물 일기', '#689F38'],
  ['com.example.cafefinder', 'Café Finder', '카페 찾기', '#8D6E63'],
];

const POPULAR_APP_COUNT = POPULAR_APPS.length;

function drawIcon(label: string, color: string): string {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="96" height="96">` +
    `<circle cx="24" cy="24" r="24" fill="${color}"/>` +
    `<text x="24" y="32.5" fill="#fff" font-family="sans-serif" font-size="24" ` +
    `font-weight="700" text-anchor="middle">${label[0]}</text></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function createApp(packageId: string, label: string, koreanLabel: string, color: string): FakeApp {
  const iconUri = drawIcon(label, color);
  return { packageId, label, koreanLabel, iconUri, category: CATEGORY_UNDEFINED };
}

export function createOwnApp(applicationId: string): FakeApp {
  return createApp(applicationId, 'Dorong', '도롱', '#0F6167');
}

export const LONG_NAME_APP: FakeApp = {
  ...createApp(
    PackageId.LONG_NAME,
    'Wonderful Kingdom Builders: Dragon Quest',
    '환상의 왕국 건설 시뮬레이션: 드래곤과 함께 떠나는 끝없는 모험 이야기 2',
    '#7B1FA2',
  ),
  category: CATEGORY_GAME,
};

/** Returns `appCount` apps: the popular ones, then numbered ones of which every fifth is a game. */
export function createSampleApps(appCount = POPULAR_APP_COUNT): FakeApp[] {
  return Array.from({ length: appCount }, (_, appIndex) => {
    const popularApp = POPULAR_APPS[appIndex];
    if (popularApp) return createApp(...popularApp);
    const color = `hsl(${(appIndex * 47) % 360} 45% 42%)`;
    return {
      ...createApp(`com.example.app${appIndex}`, `Sample ${appIndex}`, `샘플 ${appIndex}`, color),
      category: appIndex % 5 === 0 ? CATEGORY_GAME : CATEGORY_UNDEFINED,
    };
  });
}

/** Groups the package ids of `apps` by the grade that each has until the user changes it. */
export function groupPackageIdsByGrade(apps: readonly FakeApp[]): Record<Grade, string[]> {
  const getPackageClass = (app: FakeApp): string =>
    PACKAGE_PRESETS.get(app.packageId)?.packageClass ??
    (app.category === CATEGORY_GAME ? 'managed' : 'neutral');
  const entries = GRADES.map((grade) => [
    grade,
    apps.filter((app) => getPackageClass(app) === grade).map((app) => app.packageId),
  ]);
  return Object.fromEntries(entries);
}
