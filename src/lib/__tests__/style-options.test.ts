import { CATEGORIES } from '@/constants/categories';
import { TRACKER_ICONS } from '@/constants/tracker-icons';

import { getColorOptions, getSuggestedIcons, searchIcons } from '../style-options';

const getLabels = (options) => options.map(({ label }) => label);
const searchLabels = (query) =>
  searchIcons(query, 'other').flatMap(({ icons }) => getLabels(icons));

describe('getSuggestedIcons', () => {
  test('returns free icons of the category, then two premium ones', () => {
    expect(getLabels(getSuggestedIcons('plants', 'leaf', 5))).toEqual([
      'Sprout',
      'Leaf',
      'Water drop',
      'Pine tree',
      'Cherries',
    ]);
  });

  test('puts a pinned icon from another category first', () => {
    expect(getSuggestedIcons('plants', 'dog', 5)[0].label).toBe('Dog');
  });

  test.each(CATEGORIES)('fills a wide row for %s', (category) => {
    expect(new Set(getSuggestedIcons(category, 'dog', 10)).size).toBe(10);
  });
});

describe('searchIcons', () => {
  test('returns every icon for an empty query', () => {
    expect(searchLabels('')).toHaveLength(TRACKER_ICONS.length);
  });

  test('lists firstCategory first', () => {
    expect(searchIcons('', 'pets')[0].category).toBe('pets');
  });

  test('matches a label in any letter case', () => {
    expect(searchLabels(' HAMSTER ')).toEqual(['Hamster']);
  });

  test('matches a glyph name', () => {
    expect(searchLabels('stove')).toEqual(['Oven']);
  });

  test('matches a category', () => {
    expect(searchLabels('pets')).toContain('Turtle');
  });

  test('ignores the style suffix of a glyph name', () => {
    expect(searchIcons('outline', 'other')).toEqual([]);
  });
});

describe('getColorOptions', () => {
  test('returns 16 presets without a used color', () => {
    expect(getColorOptions([undefined])).toHaveLength(16);
  });

  test('appends a custom color once', () => {
    expect(getColorOptions(['#ABCDEF', '#abcdef']).slice(16)).toEqual([
      { hex: '#abcdef', label: 'Custom #ABCDEF' },
    ]);
  });

  test('keeps the letter case of a used preset', () => {
    expect(getColorOptions(['#e37b6b'])).toContainEqual({ hex: '#e37b6b', label: 'Terracotta' });
  });
});
