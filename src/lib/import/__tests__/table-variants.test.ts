import { parseTime } from '../../../../test/support/time';
import { CSV_HEADER, readContent, readRows } from '../../../../test/support/transfer';

const LINES = [
  CSV_HEADER,
  'Water ferns,plants,2026-04-29T17:34:00,Café',
  'Water ferns,plants,2026-05-03T08:10:00,',
  '"Oil, ""synthetic""",car,2026-05-04T09:00:00,"5W-30\nNew filter"',
];
const EXPECTED_ROWS = [
  ['Water ferns', parseTime('2026-04-29T17:34'), 'Café'],
  ['Water ferns', parseTime('2026-05-03T08:10'), null],
  ['Oil, "synthetic"', parseTime('2026-05-04T09:00'), '5W-30\nNew filter'],
];
const CLEAN_CSV = LINES.join('\n');

const replaceDelimiter = (delimiter) => CLEAN_CSV.replace(/,(?! )/g, delimiter);
const replaceDates = (replacement) =>
  CLEAN_CSV.replace(/(\d+)-(\d+)-(\d+)T(\d+:\d+):00/g, replacement);

test.each([
  ['no change', CLEAN_CSV],
  ['a byte order mark and CRLF', `\uFEFF${LINES.join('\r\n')}\r\n`],
  ['CR line ends', LINES.join('\r')],
  ['mixed line ends', `${LINES[0]}\r\n${LINES[1]}\n${LINES[2]}\r\n${LINES[3]}\n`],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['spaces around cells', replaceDelimiter(' , ')],
  ['a sep line', `sep=;\n${replaceDelimiter(';')}`],
  ['title rows', `My chores, 2026\nExported;2026-06-01\n\n${replaceDelimiter(';')}`],
  ['empty rows', `\n,,,\n${LINES.join('\n\n,,,\n')}\n \n`],
  ['an empty first column', LINES.map((line) => `,${line}`).join('\n')],
  ['other headers', CLEAN_CSV.replace(CSV_HEADER, 'TRACKER NAME,Category,Occurred At,Notes')],
  ['a name in other letter case', CLEAN_CSV.replace('Café\nWater ferns', 'Café\nWATER  ferns')],
  ['day-first dates', replaceDates('$3/$2/$1 $4')],
  ['month-first dates', replaceDates('$2/$3/$1 $4')],
  ['dotted dates', replaceDates('$3.$2.$1 $4')],
  ['a time column', replaceDates('$1-$2-$3,$4').replace('occurred_at', 'Date,Time')],
])('a CSV export with %s gives the same entries', (_, content) => {
  expect(readRows(content)).toEqual(EXPECTED_ROWS);
  expect(readContent(content).dataset.issues).toEqual([]);
});

test('semicolons take precedence over the commas in dates', () => {
  expect(readRows('Chores\nTask;Date\nVacuum;Jan 12, 2026')).toEqual([
    ['Vacuum', parseTime('2026-01-12T12:00'), null],
  ]);
});

test('quoted cells survive the chunk boundaries of a long file', () => {
  const notes = Array.from({ length: 9000 }, (_, index) => `a,"b"\r\n${'c'.repeat(index % 7)}d`);
  const lines = notes.map((note) => `Vacuum,,2026-01-12,"${note.replaceAll('"', '""')}"`);

  const rows = readRows([CSV_HEADER, ...lines].join('\r\n'));

  expect(rows.map((row) => row[2])).toEqual(notes);
});
