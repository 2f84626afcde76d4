import dayjs from 'dayjs';
import openApiDocument from '../../../openapi/openapi.json';
import { IMPORT_FORMATS, ImportType } from '../../src/constants/importFormats';
import { DecisionAction } from '../../src/generated/api-enums';
import { DecisionLimits } from '../../src/generated/api-limits';
import { composeReason, getNoteLimits } from '../../src/utils/staff/decisionReason';
import { describeDecisionAction } from '../../src/utils/staff/describeModeration';
import { listWorkFacts } from '../../src/utils/staff/describeStaffProfile';
import { describeItemAge } from '../../src/utils/staff/staffQueue';
import { buildFixture } from '../support/fixtures';

describe('staff console rules', () => {
  it.each([
    [-5, '1 min'],
    [60, '1 hr'],
    [330, '5 hrs'],
    [3_000, '2 days'],
  ])('formats an age of %i minutes as %s', (minuteCount, expectedLabel) => {
    expect(describeItemAge(dayjs().subtract(minuteCount, 'minute')).label).toBe(expectedLabel);
  });

  it.each([undefined, 'Preset text.'])('fits the longest note after preset=%s', (presetText) => {
    const note = 'x'.repeat(getNoteLimits(presetText).maxLength);

    expect(composeReason(presetText, note)).toHaveLength(DecisionLimits.reason.maxLength);
  });

  it('lists no facts for an empty draft profile', () => {
    expect(listWorkFacts(buildFixture('StaffProfileDto'))).toEqual([]);
  });

  it('labels every logged action', () => {
    const isUnlabeled = (action) => !describeDecisionAction({ subjectType: 'profile', action });

    expect(Object.values(DecisionAction).filter(isUnlabeled)).toEqual([]);
  });

  it.each(Object.values(ImportType))(
    'lists the columns that the %s route requires',
    (importType) => {
      const { description } = openApiDocument.paths[`/staff/imports/${importType}`].post;
      const [, columnList] = description.match(/^Columns: ([^.]+)/);
      const expectedHeadings = columnList
        .split(', ')
        .filter((name) => !name.endsWith('(optional)'));

      const headings = IMPORT_FORMATS[importType].requiredColumns.map(({ heading }) => heading);

      expect(headings).toEqual(expectedHeadings);
    },
  );
});
