/** Writes assets/fonts and src/theme/iconCodePoints.json from the full fonts in node_modules. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../src/theme/icons';
import { FONT_FAMILIES } from '../src/theme/typography';

const OUTPUT_DIRECTORY = 'assets/fonts';
const GOOGLE_FONTS_DIRECTORY = 'node_modules/@expo-google-fonts';
const ICON_PACKAGE_DIRECTORY = 'node_modules/@mdi/font';

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

const BASIC_CHARACTERS = `${String.fromCodePoint(...listRange(0x20, 0x7e))}\u00a0·–—‘’“”…−`;
/** Latin-1 and Latin Extended-A, for app labels in headings. */
const ACCENTED_CHARACTERS = String.fromCodePoint(...listRange(0xa1, 0x17f));

/** Returns the 2,350 syllables of KS X 1001, which are rows 0xB0–0xC8 of EUC-KR. */
function getKoreanSyllables(): string {
  const bytes = listRange(0xb0, 0xc8).flatMap((row) =>
    listRange(0xa1, 0xfe).flatMap((cell) => [row, cell]),
  );
  return new TextDecoder('euc-kr').decode(Uint8Array.from(bytes));
}

async function writeSubset(family: string, sourcePath: string, characters: string): Promise<void> {
  const subset = await subsetFont(await readFile(sourcePath), characters, { targetFormat: 'sfnt' });
  await writeFile(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
}

/**
 * `family` is `Typeface-Weight`, and `style` the directory of that weight in `packageName`.
 * Without `characters`, the font is copied whole.
 */
async function writeTextFont(
  family: string,
  packageName: string,
  style: string,
  characters?: string,
): Promise<void> {
  const [typeface] = family.split('-');
  const packageDirectory = `${GOOGLE_FONTS_DIRECTORY}/${packageName}`;
  const sourcePath = `${packageDirectory}/${style}/${typeface}_${style}.ttf`;
  if (characters) await writeSubset(family, sourcePath, characters);
  else await copyFile(sourcePath, `${OUTPUT_DIRECTORY}/${family}.ttf`);
  await copyFile(`${packageDirectory}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/${typeface}-LICENSE.txt`);
}

async function writeIconFont(): Promise<void> {
  const variables = await readFile(`${ICON_PACKAGE_DIRECTORY}/scss/_variables.scss`, 'utf8');
  const codePoints = Object.fromEntries(
    ICON_NAMES.map((name) => {
      const hex = new RegExp(`"${name}": (\\w+)`).exec(variables)?.[1];
      if (!hex) throw new Error(`ICON_NAMES holds "${name}", which @mdi/font does not define.`);
      return [name, parseInt(hex, 16)];
    }),
  );
  await writeSubset(
    FONT_FAMILIES.icons,
    `${ICON_PACKAGE_DIRECTORY}/fonts/materialdesignicons-webfont.ttf`,
    String.fromCodePoint(...Object.values(codePoints)),
  );
  await copyFile(
    `${ICON_PACKAGE_DIRECTORY}/LICENSE`,
    `${OUTPUT_DIRECTORY}/${FONT_FAMILIES.icons}-LICENSE.txt`,
  );
  await writeFile('src/theme/iconCodePoints.json', `${JSON.stringify(codePoints, null, 2)}\n`);
}

async function writeFonts(): Promise<void> {
  const latinCharacters = BASIC_CHARACTERS + ACCENTED_CHARACTERS;
  const koreanCharacters = BASIC_CHARACTERS + getKoreanSyllables();
  await writeTextFont(FONT_FAMILIES.serif, 'newsreader', '400Regular', latinCharacters);
  await writeTextFont(FONT_FAMILIES.serifMedium, 'newsreader', '500Medium', latinCharacters);
  // The licence reserves the name "Plex" for unmodified fonts, and a subset is a modification.
  await writeTextFont(FONT_FAMILIES.mono, 'ibm-plex-mono', '400Regular');
  await writeTextFont(FONT_FAMILIES.monoMedium, 'ibm-plex-mono', '500Medium');
  await writeTextFont(FONT_FAMILIES.serifKorean, 'gowun-batang', '700Bold', koreanCharacters);
  await writeIconFont();
}

void writeFonts();
