import { createTrackerLink, parseTrackerLink } from '../tracker-links';

test('a link has the app scheme and the tracker id', () => {
  expect(createTrackerLink('abc-123')).toBe('awhile://tracker/abc-123');
});

test.each(['abc-123', 'a/b?c#d', '100% café', 'tracker'])('the id %p survives a link', (id) => {
  expect(parseTrackerLink(createTrackerLink(id))).toBe(id);
});

test.each([
  'awhile://tracker/abc/',
  'awhile://tracker/abc?log=true',
  'exp://127.0.0.1:8081/--/tracker/abc',
  'http://127.0.0.1:4173/tracker/abc#top',
])('%s names the tracker abc', (url) => {
  expect(parseTrackerLink(url)).toBe('abc');
});

test.each([
  '',
  'awhile://',
  'awhile://tracker/',
  'awhile://tracker/abc/delete',
  'awhile://other?next=/tracker/abc',
])('%p is not a tracker link', (url) => {
  expect(parseTrackerLink(url)).toBeNull();
});

test('an invalid percent escape stays part of the id', () => {
  expect(parseTrackerLink('awhile://tracker/%E0%A4%A')).toBe('%E0%A4%A');
});
