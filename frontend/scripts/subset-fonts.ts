import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { APP_DIR, filesIn } from './files';

const OUTPUT_DIR = path.join(APP_DIR, 'generated');
const ICON_RULE = /\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g;
const SOURCE_FOLDERS = ['app', 'components', 'constants', 'hooks', 'services', '../domain/src'];
const TEXT_WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
/** Without the alternative letter forms, which no text asks for. */
const SUBSET_OPTIONS = { targetFormat: 'woff2' as const, keepFeatures: ['ccmp', 'kern', 'liga', 'locl'] };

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
  const styleSheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const literals = SOURCE_FOLDERS.map((folder) => path.join(APP_DIR, folder))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => filesIn(folder, /(?<!\.test)\.tsx?$/))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
  const names = new Set([...literals, ...LIBRARY_ICONS]);
  return Object.fromEntries(
    [...styleSheet.matchAll(ICON_RULE)].flatMap(([, name = '', code = '']) =>
      names.has(name) ? [[name, parseInt(code, 16)]] : [],
    ),
  );
}

async function writeSubset(name: string, font: string, text: string): Promise<void> {
  const subset = await subsetFont(readFileSync(require.resolve(font)), text, SUBSET_OPTIONS);
  writeFileSync(path.join(OUTPUT_DIR, `${name}.woff2`), subset);
}

/** Writes the files of `constants/font-subsets.ts`. */
export async function subsetFonts(): Promise<void> {
  mkdirSync(OUTPUT_DIR, { recursive: true });
  const icons = iconsInUse();
  writeFileSync(path.join(OUTPUT_DIR, 'icons.json'), JSON.stringify(icons));
  await writeSubset(
    'icons',
    '@mdi/font/fonts/materialdesignicons-webfont.ttf',
    String.fromCodePoint(...Object.values(icons)),
  );
  for (const weight of TEXT_WEIGHTS)
    await writeSubset(`Nunito_${weight}`, `@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`, TEXT);
}
