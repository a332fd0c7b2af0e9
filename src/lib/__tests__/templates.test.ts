import { addsPremiumStyle } from '../premium/gates';
import { getTemplateSections } from '../template-sections';
import { formatCadence, TEMPLATES } from '../templates';
import { findTrackerIcon } from '../tracker-icons';

const getNames = (sections) =>
  sections.flatMap((section) => section.templates.map((template) => template.name));

test('there are 50 templates with distinct ids', () => {
  expect(new Set(TEMPLATES.map((template) => template.id)).size).toBe(50);
});

test('every template is in a category section', () => {
  expect(getNames(getTemplateSections(null, ''))).toHaveLength(TEMPLATES.length);
});

test('every template has a catalog icon and a free style', () => {
  expect(
    TEMPLATES.filter((template) => !findTrackerIcon(template.icon) || addsPremiumStyle(template)),
  ).toEqual([]);
});

test('a query matches words in any order and case', () => {
  expect(getNames(getTemplateSections(null, 'FILTER air'))).toEqual(['Replace air filter']);
});

test("a phone keyboard's curly apostrophe matches a straight one", () => {
  expect(getNames(getTemplateSections(null, 'dog’s'))).toEqual(["Trim the dog's nails"]);
});

test.each([
  [4, 'Every 4 days'],
  [7, 'Every week'],
  [42, 'Every 6 weeks'],
  [90, 'Every 3 months'],
  [365, 'Every year'],
])('a cadence of %i days reads "%s"', (dayCount, expected) => {
  expect(formatCadence(dayCount)).toBe(expected);
});
