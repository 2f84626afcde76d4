import 'reflect-metadata';
import { readRecords } from '../../src/imports/csv/read-records';
import { readTable } from '../../src/imports/csv/read-table';
import { TOWN_STATS_FORMAT } from '../../src/imports/town-stats-format';

const HEADER = 'Town,Listings,Average daily rate,Occupancy,Source,As of';
const ROW = 'Mount Pocono,1204,438,47,County survey,2025-06-30';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

const readStats = (content) => readRecords(Buffer.from(content), TOWN_STATS_FORMAT);

describe('readRecords', () => {
  it.each([
    ['no variation', CLEAN_FILE],
    ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
    ['CRLF line endings', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR line endings', CLEAN_FILE.replaceAll('\n', '\r')],
    ['quoted cells before CRLF', CLEAN_FILE.replace(/[^,\n]+/g, '"$&"').replaceAll('\n', '\r\n')],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a delimiter directive', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['a title row', `Market report; June, 2025\n\n${CLEAN_FILE}`],
    ['empty rows', `${HEADER}\n\n,,,,,\n${ROW}\n , ,\n`],
    ['trailing delimiters', `${HEADER},,\n${ROW},,`],
    [
      'API field names',
      `townId,listing_count,AVGDAILYRATE,occupancyPct,statsSource,statsAsOf\n${ROW}`,
    ],
    [
      'another column order',
      'DATE,SOURCE,Occupancy (%),ADR,LISTINGS,TOWN\n2025-06-30,County survey,47,438,1204,mount-pocono',
    ],
    ['formatted values', `${HEADER}\n"Mt. Pocono, PA","1,204", $438 ,47%,County survey,6/30/2025`],
  ])('reads the same record from a file with %s', async (variation, content) => {
    const { entries, errors } = await readStats(content);

    expect(errors).toEqual([]);
    expect(entries.map(({ record }) => record)).toEqual([
      {
        townId: 'mount-pocono',
        listingCount: 1204,
        avgDailyRate: 438,
        occupancyPct: 47,
        statsSource: 'County survey',
        statsAsOf: '2025-06-30',
      },
    ]);
  });

  it('counts title rows, empty rows and a multi-line cell as a spreadsheet does', async () => {
    const { errors } = await readStats(
      `Report\n\n${HEADER}\nHawley,1,2,3,"County\nsurvey",2025-06-30\n\nMilford,many,2,3,Survey,2025-06-30`,
    );

    expect(errors).toEqual([
      { rowNumber: 6, column: 'Listings', value: 'many', reason: 'Enter a number.' },
    ]);
  });

  it('reports every invalid cell of a row', async () => {
    const { errors } = await readStats(`${HEADER}\nAtlantis,1.5,438,147%,,2025-06-30`);

    expect(errors.map(({ column }) => column).sort()).toEqual([
      'Listings',
      'Occupancy',
      'Source',
      'Town',
    ]);
  });

  it('reports a row that an unquoted comma has shifted', async () => {
    const { errors } = await readStats(CLEAN_FILE.replace('1204', '1,204'));

    expect(errors).toMatchObject([
      { rowNumber: 2, column: null, reason: expect.stringContaining('more cells') },
    ]);
  });

  it('reads an identical repeated row once', async () => {
    expect(await readStats(CLEAN_FILE + ROW)).toMatchObject({
      rowCount: 2,
      entries: [{ rowNumber: 2 }],
      errors: [],
    });
  });

  it('reports a repeated key with different values', async () => {
    const { errors } = await readStats(CLEAN_FILE + ROW.replace('438', '440'));

    expect(errors).toMatchObject([
      { rowNumber: 3, column: 'Town', reason: expect.stringContaining('row 2') },
    ]);
  });

  it('lists the columns that it ignores', async () => {
    const { ignoredColumns } = await readStats(`${HEADER},Notes\n${ROW},Checked`);

    expect(ignoredColumns).toEqual(['Notes']);
  });

  it.each([
    ['an empty file', '', 'no rows'],
    ['a header without rows', HEADER, 'no rows'],
    ['a missing column', CLEAN_FILE.replace('Source', 'Notes'), 'missing: Source'],
    ['a repeated column', `${HEADER},ADR\n${ROW},1`, '“Average daily rate” and “ADR”'],
    ['an unclosed quote', `${CLEAN_FILE}"Hawley,1\n${ROW}`, 'Row 3 has a quotation mark'],
    ['another encoding', Buffer.from(`${CLEAN_FILE}é`, 'latin1'), 'CSV UTF-8'],
    ['a NUL byte', `${CLEAN_FILE}\0`, 'CSV UTF-8'],
  ])('refuses %s and names the cause', async (fault, content, reason) => {
    await expect(readStats(content)).rejects.toMatchObject({
      code: 'CSV_INVALID',
      reason: expect.stringContaining(reason),
    });
  });
});

describe('a file of several parser chunks', () => {
  it('is read intact wherever in a row the chunk boundary falls', async () => {
    const quotedRow = `${ROW.replace(/[^,]+/g, '"$&"')}\r\n`;

    for (let offset = 0; offset < quotedRow.length; offset += 1) {
      const content = `${HEADER}${' '.repeat(offset)}\r\n${quotedRow.repeat(1_100)}`;
      const { rows } = await readTable(Buffer.from(content), TOWN_STATS_FORMAT.columns);

      expect(rows.filter(({ cells }) => cells.join() === ROW)).toHaveLength(1_100);
    }
  });
});
