import {
  parseDate,
  parseDollarAmount,
  parseLargeNumber,
  parseNumber,
  parsePercentage,
} from '../../src/imports/csv/cell-parsers';

describe('parseNumber', () => {
  it.each([
    ['1204', 1204],
    ['1,204', 1204],
    ['1 204', 1204],
    ['1,204.50', 1204.5],
    ['1.204,50', 1204.5],
    ['2,5', 2.5],
    ['0,475', 0.475],
    ['.5', 0.5],
    ['1.204E+03', 1204],
    ['-3', -3],
  ])('reads %s as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ value });
  });

  it.each(['', '-', 'N/A', '12 beds', '1,2,3', '0x10', '2 5', '3-4'])('refuses %j', (text) => {
    expect(parseNumber(text)).toEqual({ reason: 'Enter a number.' });
  });
});

describe('parseLargeNumber', () => {
  it('names both readings of 1.204', () => {
    expect(parseLargeNumber('1.204').reason).toContain('thousands or decimals');
  });
});

describe('parseDollarAmount', () => {
  it.each(['438', '$438', '$ 438.00', '438 USD', '438,00 $'])('reads %s', (text) => {
    expect(parseDollarAmount(text)).toEqual({ value: 438 });
  });

  it('refuses another currency', () => {
    expect(parseDollarAmount('€438')).toEqual({ reason: 'Enter a number.' });
  });
});

describe('parsePercentage', () => {
  it.each([
    ['47', 47],
    ['47%', 47],
    ['47,5 %', 47.5],
    ['0.47%', 0.47],
    ['0', 0],
  ])('reads %s as %d', (text, value) => {
    expect(parsePercentage(text)).toEqual({ value });
  });

  it('names both readings of 0.47', () => {
    expect(parsePercentage('0.47').reason).toContain('47% or 0.47%');
  });
});

describe('parseDate', () => {
  it.each([
    '2025-06-03',
    '2025/6/3',
    '2025-06-03T00:00:00Z',
    '6/3/2025',
    '06/03/2025',
    '6/3/25',
    '6/3/2025 0:00',
    'June 3, 2025',
    'JUN 3 2025',
    '3-Jun-25',
    '3 June 2025',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toEqual({ value: '2025-06-03' });
  });

  it.each(['30/6/2025', '03.06.2025', '2/30/2025', '45811', 'June 2025'])(
    'names the accepted formats for %s',
    (text) => {
      expect(parseDate(text).reason).toContain('month/day/year');
    },
  );
});
