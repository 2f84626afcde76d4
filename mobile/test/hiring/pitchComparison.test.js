import { computeTableLayout } from '../../src/screens/PitchesScreen/computeTableLayout';
import { buildComparisonRows } from '../../src/utils/pitch/pitchComparison';
import { buildReceivedPitch } from './hiringFixtures';

function listCellTexts(rowLabel, pitchOverrides, servicesNeeded = []) {
  const rows = buildComparisonRows(pitchOverrides.map(buildReceivedPitch), servicesNeeded);
  return rows.find((row) => row.label === rowLabel)?.cells.map((cell) => cell.text);
}

describe('buildComparisonRows', () => {
  it('names the input that an estimate lacks', () => {
    const texts = listCellTexts('Cost a year, estimated', [
      { estimatedYearlyCost: null, missingCostInput: 'revenue' },
      { estimatedYearlyCost: null, missingCostInput: 'monthly_hours' },
    ]);

    expect(texts).toEqual(['Needs your revenue', 'Hours not given']);
  });

  it('rounds an estimate to whole dollars', () => {
    expect(listCellTexts('Cost a year, estimated', [{ estimatedYearlyCost: 11_520.63 }])).toEqual([
      '$11,521',
    ]);
  });

  it('states the hours behind an hourly estimate', () => {
    const texts = listCellTexts('Fee', [
      { feeModel: 'hourly', feeValue: 38, estimatedMonthlyHours: 24 },
    ]);

    expect(texts).toEqual(['$38 an hour, about 24 hours a month']);
  });

  it('distinguishes a term of zero from a term that is not stated', () => {
    const texts = listCellTexts('Setup fee', [
      { setupFee: 0 },
      { setupFee: null },
      { setupFee: 250 },
    ]);

    expect(texts).toEqual(['None', 'Not stated', '$250']);
  });

  it('omits a term that no pitch states', () => {
    expect(listCellTexts('Notice to end', [{}, {}])).toBeUndefined();
  });

  it('calls cleaning costs included only when the pitch covers cleaning', () => {
    const texts = listCellTexts('Cleaning costs', [
      { isCleaningBilledSeparately: false, services: ['cleaning'] },
      { isCleaningBilledSeparately: false, services: ['pricing'] },
    ]);

    expect(texts).toEqual(['Included', 'Not stated']);
  });

  it('lists a needed service that no pitch covers', () => {
    expect(listCellTexts('Pricing', [{}], ['pricing'])).toEqual(['Not included']);
  });

  it('shows a start date that has passed as "Now"', () => {
    const texts = listCellTexts('Can start', [
      { availableFrom: '2020-01-01' },
      { availableFrom: '2099-02-01' },
    ]);

    expect(texts).toEqual(['Now', 'Feb 1, 2099']);
  });
});

describe('computeTableLayout', () => {
  it.each([
    { width: 320, fontScale: 1, columnCount: 2, expected: false },
    { width: 390, fontScale: 1, columnCount: 3, expected: true },
    { width: 390, fontScale: 2, columnCount: 2, expected: true },
  ])(
    'returns isScrollable=$expected for $columnCount columns at width=$width, fontScale=$fontScale',
    ({ columnCount, expected, ...dimensions }) => {
      expect(computeTableLayout(dimensions, columnCount).isScrollable).toBe(expected);
    },
  );
});
