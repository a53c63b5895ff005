/** Cuts Inter and Ionicons down to what the app draws: node scripts/subsetFonts.js */
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const ICON_NAMES = `arrow-back basket calendar-outline call-outline chevron-down close close-circle
  cloud-offline-outline color-palette compass compass-outline diamond globe-outline happy heart
  heart-outline information-circle-outline leaf locate location location-outline moon navigate
  options-outline restaurant search search-outline thumbs-up-outline ticket add albums-outline
  alert-circle-outline arrow-down arrow-up chevron-forward create-outline ellipsis-vertical
  eye-off-outline image-outline list map map-outline person person-outline remove reorder-three
  share-social-outline thumbs-up trash-outline checkbox square-outline arrow-forward`.split(/\s+/);

// Latin with the accents of every South African language, and punctuation.
const LETTER_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x1e12, 0x1e13],
  [0x1e3c, 0x1e4b],
  [0x1e70, 0x1e71],
  [0x2010, 0x2026],
];
const LETTERS = LETTER_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step),
);

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const asset = (name) => new URL(`../client/assets/fonts/${name}`, import.meta.url);

async function subset(source, name, codePoints) {
  const font = readFileSync(require.resolve(source));
  const options = { targetFormat: 'sfnt', noLayoutClosure: true };
  writeFileSync(asset(name), await subsetFont(font, String.fromCodePoint(...codePoints), options));
}

const allGlyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
writeFileSync(asset('glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
await subset(`${ICONS}/Fonts/Ionicons.ttf`, 'Ionicons.ttf', Object.values(glyphs));
for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
  await subset(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    `Inter${weight.slice(3)}.ttf`,
    LETTERS,
  );
}
