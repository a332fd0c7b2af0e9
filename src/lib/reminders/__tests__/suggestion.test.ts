import { buildHistory } from '../../../../test/support/builders';
import { getReminderSuggestion } from '../suggestion';

test.each([
  [[], 'change-bed-sheets', { dayCount: 14, source: 'template' }],
  [[20, 10, 0], 'change-bed-sheets', { dayCount: 10, source: 'history' }],
  [[0, 0, 0], 'change-bed-sheets', { dayCount: 14, source: 'template' }],
  [[8000, 4000, 0], null, null],
  [[], null, null],
])('entries %j days ago and template %s suggest %j', (daysAgo, templateId, expected) => {
  const history = buildHistory(daysAgo);
  expect(getReminderSuggestion(history, templateId)).toEqual(expected);
});
