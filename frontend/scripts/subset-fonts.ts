import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { APP_DIR, filesIn } from './files';

const OUTPUT_DIR = path.join(APP_DIR, 'generated');
const ICON_VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_FOLDERS = ['app', 'components', 'constants', 'hooks', 'services', '../domain/src'];
const TEXT_WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];

/** What Paper and its date picker draw by themselves. */
const LIBRARY_ICONS = [
  'arrow-left',
  'arrow-up',
  'calendar',
  'check',
  'checkbox-blank-outline',
  'checkbox-marked',
  'chevron-down',
  'chevron-left',
  'chevron-right',
  'chevron-up',
  'close',
  'magnify',
  'menu-down',
  'minus-box',
  'pencil',
  'pencil-outline',
];

const characters = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

/** The letters of the nine languages. Others, in a name for example, are drawn in the system's font. */
const TEXT = `${characters(0x20, 0x7e)}${characters(0xa0, 0xff)}ĂăĄąĆćĘęĞğİıŁłŃńŒœŚśŞşȘșŢţȚțŸŹźŻż–—‘’‚“”„•…€−≈\u202f`;

/** Every string literal that is an icon's name, so that no icon has to be registered anywhere. */
function iconsInUse(): Record<string, number> {
  const glyphs: Record<string, number> = JSON.parse(
    readFileSync(require.resolve(`${ICON_VENDOR}/glyphmaps/MaterialCommunityIcons.json`), 'utf8'),
  );
  const literals = SOURCE_FOLDERS.map((folder) => path.join(APP_DIR, folder))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => filesIn(folder, /(?<!\.test)\.tsx?$/))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
  const names = new Set([...literals, ...LIBRARY_ICONS]);
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => names.has(name)));
}

async function writeSubset(font: string, text: string): Promise<void> {
  const subset = await subsetFont(readFileSync(require.resolve(font)), text, { targetFormat: 'woff2' });
  writeFileSync(path.join(OUTPUT_DIR, `${path.basename(font, '.ttf')}.woff2`), subset);
}

/** Writes the files that `metro.config.js` puts in place of the full fonts. */
export async function subsetFonts(): Promise<void> {
  mkdirSync(OUTPUT_DIR, { recursive: true });
  const icons = iconsInUse();
  writeFileSync(path.join(OUTPUT_DIR, 'MaterialCommunityIcons.json'), JSON.stringify(icons));
  await writeSubset(
    `${ICON_VENDOR}/Fonts/MaterialCommunityIcons.ttf`,
    String.fromCodePoint(...Object.values(icons)),
  );
  for (const weight of TEXT_WEIGHTS)
    await writeSubset(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`, TEXT);
}
