import { NOW, parseTime } from '../../../../test/support/time';
import { readContent, readRows } from '../../../../test/support/transfer';

const getNoon = (date) => parseTime(`${date}T12:00`);

describe('issues', () => {
  test.each([
    [',2026-01-12', 'The name is blank.'],
    ['Vacuum,', 'The date is blank.'],
    ['Vacuum,last week', "“last week” can't be read as a date."],
    ['Vacuum,46034', expect.stringContaining('format the column as dates')],
    ['Vacuum,2027-01-12', '“2027-01-12” is in the future.'],
    ['Vacuum,2027-01-11 09:42', '“2027-01-11 09:42” is in the future.'],
    ['Vacuum,1969-12-31', '“1969-12-31” is before 1970.'],
  ])('the row %s is skipped under its spreadsheet row number', (line, message) => {
    const { dataset } = readContent(`Title\n\nName,Date\n"Mop\nfloors",2026-01-01\n${line}`);

    expect(dataset.issues).toEqual([{ location: 'Row 5', message, isSkipped: true }]);
    expect(dataset.trackers).toHaveLength(1);
  });

  test('a long name and note are listed and shortened between characters', () => {
    const content = `Name,Date,Note\n${'n'.repeat(59)}🌿,2026-01-12,${'a'.repeat(501)}`;

    expect(readRows(content)).toEqual([['n'.repeat(59), getNoon('2026-01-12'), 'a'.repeat(500)]]);
    expect(readContent(content).dataset.issues.map(({ message }) => message)).toEqual([
      expect.stringContaining('has 61 characters and will be shortened to 60'),
      expect.stringContaining('has 501 characters and will be shortened to 500'),
    ]);
  });

  test('text past the last column is listed', () => {
    const { issues } = readContent('Name,Date,Note\nVacuum,2026-01-12,hall, stairs').dataset;

    expect(issues[0].message).toContain('“stairs” is past the last column');
  });
});

test('today without a time is now while noon is still ahead', () => {
  expect(readRows('Name,Date\nVacuum,2027-01-11')).toEqual([['Vacuum', parseTime(NOW), null]]);
});

describe('date order', () => {
  const AMBIGUOUS_CSV = 'Name,Date\nVacuum,03/04/2026';

  test('dates that fit both orders raise a question', () => {
    expect(readContent(AMBIGUOUS_CSV)).toMatchObject({
      kind: 'dateOrder',
      example: { text: '03/04/2026' },
    });
  });

  test.each([
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ])('the answer %s gives %s', (dateOrder, expected) => {
    expect(readRows(AMBIGUOUS_CSV, { dateOrder })[0][1]).toBe(getNoon(expected));
  });

  test('a later date that fits one order decides for the file', () => {
    expect(readRows(`${AMBIGUOUS_CSV}\nVacuum,4/13/19`)[0][1]).toBe(getNoon('2026-03-04'));
  });

  test('dates that require opposite orders raise the question', () => {
    expect(readContent(`${AMBIGUOUS_CSV}\nMop,4/13/19\nMop,13/4/19`).kind).toBe('dateOrder');
  });

  test('a date that is the same in both orders raises none', () => {
    expect(readRows('Name,Date\nVacuum,03/03/2026')[0][1]).toBe(getNoon('2026-03-03'));
  });
});

describe('columns', () => {
  test.each([
    ['unknown headers', 'Meine Liste\nWas,Wann\nSaugen,2026-01-12'],
    ['no header', 'Saugen,2026-01-12'],
    ['two name columns', 'Task,Date,Name\nSaugen,2026-01-12,Me'],
    ['two date columns', 'Name,Date,Date\nSaugen,2026-01-12,2026-02-01'],
  ])('a table with %s is read once the user names the columns', (_, content) => {
    const question = readContent(content);
    const columns = { ...question.columns, name: 0, date: 1 };

    expect(question.kind).toBe('columns');
    expect(readRows(content, { columns })).toEqual([['Saugen', getNoon('2026-01-12'), null]]);
  });

  test('a value that spells a header does not hide the rows above it', () => {
    const { table } = readContent('Was,Wann\nA,2026-01-12\nB,2026-01-13\nC,when');

    expect(table.rows).toHaveLength(3);
  });

  test('one name under two categories is two trackers', () => {
    const { trackers } = readContent(
      'Name,Category,Date\nFilter,car,2026-01-12\nFilter,Home,2026-01-12\nFilter,,2026-01-13',
    ).dataset;

    expect(trackers.map(({ fields, entries }) => [fields.category, entries.length])).toEqual([
      ['car', 2],
      ['home', 1],
    ]);
  });
});

describe('other apps', () => {
  test.each([
    ['words', ['YES_MANUAL', 'YES_AUTO', 'NO', 'UNKNOWN', 'SKIP']],
    ['numbers', ['2', '1', '0', '-1', '3']],
  ])('Loop Habit Tracker with %s gives only the manual checkmarks', (_, marks) => {
    const lines = marks.map((mark, index) => `2026-01-1${index},${mark},${marks[3]},`);
    const content = ['Date,"Sweep, mop",Task,', ...lines].join('\n');

    expect(readRows(content)).toEqual([['Sweep, mop', getNoon('2026-01-10'), null]]);
    expect(readContent(content).dataset).toMatchObject({ format: 'loop', issues: [] });
  });

  test("Loop's measurements are listed as skipped", () => {
    const { issues } = readContent('Date,Sweep,Pages,\n2026-01-10,YES_MANUAL,30000,').dataset;

    expect(issues[0].message).toBe("“30000” for “Pages” isn't a checkmark.");
  });

  test.each([
    'Date,Sweep,Mop\n2026-01-10,1,0',
    'Date,Cups\n2026-01-10,1\n2026-01-11,2',
    'Date,Aufgabe,Anzahl\n2026-01-10,Saugen,2',
  ])('the table %j is not detected as a Loop export', (content) => {
    expect(readContent(content).kind).toBe('columns');
  });

  test('HabitBull gives the rows whose value is above 0', () => {
    const content = `HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText
Sweep,Kitchen,Chores,4/13/2019,1,Under the table
Sweep,Kitchen,Chores,4/14/2019,0,
Sweep,Kitchen,Chores,4/15/2019,0.5,`;

    expect(readRows(content)).toEqual([
      ['Sweep', getNoon('2019-04-13'), 'Under the table'],
      ['Sweep', getNoon('2019-04-15'), null],
    ]);
  });

  test('Track & Graph gives every row, whatever its value', () => {
    const content = `FeatureName,Timestamp,Value,Note
Sweep,2026-01-10T08:00:01.250+01:00,0.0,Hall
Sweep,2026-01-12T08:00Z,-2.0,`;

    expect(readRows(content)).toEqual([
      ['Sweep', parseTime('2026-01-10T07:00:01.250Z'), 'Hall'],
      ['Sweep', parseTime('2026-01-12T08:00Z'), null],
    ]);
  });
});
