import { readContent, readRefusal } from '../../../../test/support/transfer';

const encodeLatin1 = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const TABLE = 'Name,Date\nCafé,2026-01-12\n';

describe('refusals', () => {
  test.each([
    ['a JPEG', encodeLatin1('\xFF\xD8\xFF\xE0\0\x10JFIF'), 'image'],
    ['a HEIC photo', encodeLatin1('\0\0\0\x18ftypheic'), 'image'],
    ['a ZIP archive', 'PK\x03\x04\x14\0', 'zip'],
    ['a PDF', '%PDF-1.7', 'pdf'],
    ['a database', 'SQLite format 3\0', 'database'],
    ['Latin-1 text', encodeLatin1(TABLE), 'notUtf8'],
    ['UTF-16 text', Uint8Array.from(Buffer.from('Name,Date', 'utf16le')), 'notUtf8'],
    ['blank text', '\uFEFF \n', 'empty'],
    ['prose', 'Water the ferns, then vacuum.\nThank you', 'notTable'],
    ['truncated JSON', '{"trackers":[{"name":"Vac', 'invalidJson'],
    ['other JSON', '[{"habit":"Vacuum"}]', 'foreignJson'],
    ['5,001 trackers', JSON.stringify({ trackers: Array(5001).fill({}) }), 'tooManyTrackers'],
  ])('%s is refused with its cause', (_, content, reason) => {
    expect(readRefusal(content).reason).toBe(reason);
  });

  test('an unclosed quotation mark is refused with its row number', () => {
    expect(readRefusal(`${TABLE}"Mop,2026-01-13\nDust,2026-01-14`).title).toBe(
      'A quotation mark is out of place in row 3',
    );
  });

  test('250,001 rows are refused with the limit', () => {
    expect(readRefusal(`Name,Date${'\na,b'.repeat(250_001)}`).message).toContain('250,000 rows');
  });

  test('250,001 entries in JSON are refused', () => {
    const content = JSON.stringify({ trackers: [{ entries: Array(250_001).fill(0) }] });

    expect(readRefusal(content).reason).toBe('tooManyRows');
  });

  test('250,000 rows are accepted', () => {
    expect(readRefusal(`Was,Date${'\na,b'.repeat(250_000)}`)).toBeNull();
  });
});

describe('JSON', () => {
  const readTrackers = (...trackers) => readContent(JSON.stringify({ trackers })).dataset;

  test('notificationId is ignored', () => {
    const { trackers } = readTrackers({ name: 'Mop', notificationId: 'n1', entries: [] });

    expect(trackers[0].fields).toEqual({ name: 'Mop' });
  });

  test('an invalid field is listed and left at its default', () => {
    const { trackers, issues } = readTrackers({ name: 'Mop', color: 'red', entries: [] });

    expect(trackers[0].fields).toEqual({ name: 'Mop' });
    expect(issues[0].message).toBe("The color isn't valid and will be reset.");
  });

  test('a reminder without its days is turned off', () => {
    const { trackers } = readTrackers({ name: 'Mop', reminderMode: 'afterDays', entries: [] });

    expect(trackers[0].fields.reminderMode).toBe('off');
  });

  test('unreadable trackers and entries are listed by position', () => {
    const entries = [{ occurredAt: '2026-01-12T08:00Z' }, null, { occurredAt: '2072-01-12' }];

    const { trackers, issues } = readTrackers({ name: 'Mop', entries }, 7);

    expect(trackers[0].entries).toHaveLength(1);
    expect(issues.map(({ location }) => location)).toEqual([
      '“Mop”, entry 2',
      '“Mop”, entry 3',
      'Tracker 2',
    ]);
  });

  test('an id that occurs twice is one tracker', () => {
    const tracker = { id: 'mop', name: 'Mop', entries: [{ occurredAt: '2026-01-12' }] };

    expect(readTrackers(tracker, tracker).trackers).toHaveLength(1);
  });
});
