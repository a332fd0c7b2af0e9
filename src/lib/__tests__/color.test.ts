import { compositeColors, ensureContrast, getMinContrast, parseHexColor } from '../color';

test('compositeColors blends the layer by its alpha', () => {
  expect(compositeColors('#808080', '#FF000080')).toBe('#c04040');
});

test('getMinContrast matches the WCAG ratio of #767676 on white', () => {
  expect(getMinContrast('#767676', ['#FFFFFF'])).toBe(4.54);
});

test('ensureContrast returns a color that has enough contrast unchanged', () => {
  expect(ensureContrast('#0A5CC7', ['#FFFFFF'], 4.5)).toBe('#0A5CC7');
});

test('ensureContrast stops close to minContrast', () => {
  expect(getMinContrast(ensureContrast('#FFFFFF', ['#FFFFFF'], 4.5), ['#FFFFFF'])).toBeCloseTo(
    4.7,
    0,
  );
});

test.each(['#4da3ff', '4DA3FF', ' #4Da3Ff '])('parseHexColor accepts %j', (text) => {
  expect(parseHexColor(text)).toBe('#4DA3FF');
});

test.each(['', '#', '#4DA', '#4DA3FF80', '#GGGGGG', 'blue'])('parseHexColor rejects %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
