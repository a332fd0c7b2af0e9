import { CATEGORIES } from '@/constants/categories';

import { addsPremiumStyle } from '../../premium/gates';
import { suggestStyle } from '../suggest-style';

test("a template's name gives its style, in any letter case", () => {
  expect(suggestStyle({ name: 'water FERNS' }, 0)).toEqual({
    icon: 'sprout-outline',
    color: '#34D399',
    category: 'plants',
    templateId: 'water-ferns',
  });
});

test.each(CATEGORIES)('the style for the category %s is free', (category) => {
  expect(addsPremiumStyle(suggestStyle({ name: 'Unlisted', category }, 11))).toBe(false);
});
