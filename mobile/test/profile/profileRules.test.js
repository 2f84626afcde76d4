import { formatIsoDate } from '../../src/utils/formatDate';
import { describeProfileStatus, getMainAction } from '../../src/utils/profile/profileStatus';
import {
  toFormValues,
  toProfileBody,
  validateRatingLink,
} from '../../src/utils/profile/profileValues';
import { applyProfileItems, EMPTY_PROFILE } from '../../src/utils/profile/queuedProfile';
import { addSpecialty } from '../../src/utils/profile/specialties';
import { listStepProgress } from '../../src/utils/profile/stepProgress';
import { buildCohostSummary, buildFixture } from '../support/fixtures';

const PROFILE = buildFixture('OwnProfileDto', buildCohostSummary());

const listSteps = (profile) => listStepProgress({ profile, refusedItems: [], draftByKey: {} });
const buildUpdateItem = (changes, error = null) => ({
  type: 'updateProfile',
  variables: { changes },
  error,
});

describe('the status banner', () => {
  it.each([
    ['draft', true, 'Draft, ready to submit', 'Preview and submit'],
    ['pending', false, 'In review', 'Preview profile'],
    ['approved', false, 'Approved and live', 'View public profile'],
    ['changes_in_review', false, 'Changes in review', 'Preview profile'],
    ['changes_rejected', false, 'Changes not approved', 'Preview profile'],
    ['rejected', true, 'Not approved yet', 'Preview and submit'],
    ['suspended', false, 'Suspended', 'Get help'],
  ])('has a title and a main action for bannerState=%s', (bannerState, canSubmit, title, label) => {
    const profile = { ...PROFILE, bannerState, canSubmit };
    const steps = listSteps(profile);

    expect(describeProfileStatus(profile, steps).title).toBe(title);
    expect(getMainAction(profile, steps).label).toBe(label);
  });
});

describe('listStepProgress', () => {
  it('names what each required step of an empty profile needs', () => {
    expect(
      listSteps(EMPTY_PROFILE)
        .slice(0, 3)
        .map((step) => step.summary),
    ).toEqual([
      'Add your business name and years of experience',
      'Add your towns',
      'Add your services, fee and number of homes',
    ]);
  });

  it.each([
    ['in the past', '2020-01-01', 'expired'],
    ['today', formatIsoDate(new Date()), 'complete'],
  ])('handles a certificate that expires %s', (description, expiresOn, state) => {
    expect(listSteps({ ...PROFILE, insurance: { expiresOn } }).at(-1).state).toBe(state);
  });
});

describe('applyProfileItems', () => {
  it('makes a profile built wholly offline submittable', () => {
    const item = buildUpdateItem(toProfileBody(toFormValues(PROFILE)));

    expect(applyProfileItems(null, [item])).toMatchObject({ missingFields: [], canSubmit: true });
  });

  it('leaves out a refused change', () => {
    const item = buildUpdateItem({ feeValue: 25 }, { reason: 'Refused' });

    expect(applyProfileItems(PROFILE, [item]).feeValue).toBe(PROFILE.feeValue);
  });

  it('drops the verification of a changed rating and certificate', () => {
    const savedProfile = { ...PROFILE, verified: true, insuranceStatus: 'verified' };
    const item = buildUpdateItem({ publicRating: null, insurance: { expiresOn: '2099-01-01' } });

    expect(applyProfileItems(savedProfile, [item])).toMatchObject({
      verified: false,
      insuranceStatus: 'reported',
    });
  });
});

describe('typed input', () => {
  it.each([
    [' hot  TUBS ', ['Docks', 'Hot tubs']],
    ['docks', ['Docks']],
    ['  ', ['Docks']],
  ])('normalizes the specialty %j', (text, expectedSpecialties) => {
    expect(addSpecialty(['Docks'], text)).toEqual(expectedSpecialties);
  });

  it.each([' airbnb.com/users/show/1 ', 'HTTPS://www.vrbo.com?id=2'])(
    'accepts the link %j',
    (text) => {
      expect(validateRatingLink(text)).toBeUndefined();
    },
  );

  it('adds a scheme to a link without one', () => {
    const values = {
      ...toFormValues(PROFILE),
      publicRating: { average: 5, count: 1, url: 'vrbo.com/1' },
    };

    expect(toProfileBody(values).publicRating.url).toBe('https://vrbo.com/1');
  });

  it('clears insurance whose certificate was removed', () => {
    const values = {
      ...toFormValues(PROFILE),
      insurance: { photoId: null, expiresOn: '2099-01-01' },
    };

    expect(toProfileBody(values).insurance).toBeNull();
  });
});
