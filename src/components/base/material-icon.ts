import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../../assets/fonts/MaterialIconSubset.json';

/** The MaterialCommunityIcons glyphs that the app uses. `npm run icon-font` writes both files. */
export const MaterialIcon = createIconSet(
  glyphMap,
  'MaterialIconSubset',
  require('../../../assets/fonts/MaterialIconSubset.ttf'),
);
