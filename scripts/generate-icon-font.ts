// Writes the subset of MaterialCommunityIcons that the app uses, and its glyph map, to assets/fonts.
import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { MATERIAL_CONTROL_ICONS } from '../src/constants/control-icons';
import { TRACKER_ICONS } from '../src/constants/tracker-icons';

const SOURCE_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_PATH = 'assets/fonts/MaterialIconSubset';

async function generateIconFont() {
  const codePoints = JSON.parse(
    readFileSync(`${SOURCE_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
  );
  const names = [...TRACKER_ICONS.map(({ name }) => name), ...MATERIAL_CONTROL_ICONS].sort();
  const glyphMap = Object.fromEntries(names.map((name) => [name, codePoints[name]]));
  const font = await subsetFont(
    readFileSync(`${SOURCE_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
    String.fromCodePoint(...Object.values(glyphMap)),
    { targetFormat: 'truetype', noLayoutClosure: true },
  );
  writeFileSync(`${OUTPUT_PATH}.ttf`, font);
  writeFileSync(`${OUTPUT_PATH}.json`, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void generateIconFont();
