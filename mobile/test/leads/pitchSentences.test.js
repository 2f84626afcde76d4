import { joinPitchSentences } from '../../src/utils/pitch/pitchSentences';
import { PRIVATE_CARD } from './leadFixtures';
import { draftSentences } from './pitchDrafts';

const draftParagraphs = (overrides) => joinPitchSentences(draftSentences(overrides)).split('\n\n');

describe('a drafted pitch', () => {
  it('addresses a named owner for an established co-host', () => {
    const paragraphs = draftParagraphs({
      profile: { insuranceStatus: 'verified' },
      terms: { availableFrom: '2027-02-01' },
    });

    expect(paragraphs).toEqual([
      'Hi Dana,',
      'We’re Laurel Ridge Hosts, and we’ve looked after rental homes for 6 years. Milford is in our service area. Our insurance is verified, and we have room for 3 more homes.',
      'We’d be glad to take on cleaning and guest messaging for your 4-bedroom. We can start on February 1.',
      'Our fee is 18% of booking revenue.',
      'Would you like to talk it through?',
    ]);
  });

  it('claims no experience, area, insurance or opening that the profile lacks', () => {
    const paragraphs = draftParagraphs({
      profile: {
        experienceYears: 0,
        townIds: ['lake-harmony'],
        capacityCurrent: 1,
        capacityMax: 1,
      },
      card: { ...PRIVATE_CARD, bedrooms: 0, servicesNeeded: ['cleaning', 'pricing'] },
    });

    expect(paragraphs).toEqual([
      'Hello,',
      'We’re Laurel Ridge Hosts, a new co-hosting business.',
      'We’d be glad to take on cleaning for your studio in Pike County. We can start on February 9.',
      'Our fee is 18% of booking revenue.',
      'What matters most to you in a co-host?',
    ]);
  });

  it('answers a quote request', () => {
    expect(draftSentences({ isQuoteRequested: true })).toMatchObject({
      thanks: 'Thanks for asking us for a quote.',
      closing: 'Is there anything you’d like us to adjust?',
    });
  });

  it('names only the towns served in the county of a county-only search', () => {
    const profile = { townIds: ['milford', 'lake-harmony', 'bushkill'] };

    expect(draftSentences({ profile, card: PRIVATE_CARD }).serviceArea).toBe(
      'In Pike County we cover Milford and Bushkill.',
    );
  });

  it.each([
    [{ feeModel: 'flat', feeValue: 1250 }, 'Our fee is a flat $1,250 a month.'],
    [{ feeModel: 'hourly', feeValue: 32.5 }, 'We charge $32.50 an hour.'],
    [
      { feeModel: 'hourly', estimatedMonthlyHours: 10 },
      'We charge $18 an hour and expect about 10 hours a month.',
    ],
    [{ feeValue: 17.5, estimatedMonthlyHours: 10 }, 'Our fee is 17.5% of booking revenue.'],
    [{ setupFee: 0 }, 'There’s no setup fee.'],
    [{ setupFee: 200 }, 'There’s a one-time setup fee of $200.'],
    [{ isCleaningBilledSeparately: true }, 'Cleaning is billed separately.'],
    [{ isCleaningBilledSeparately: false }, 'Cleaning is included.'],
    [{ noticeDays: 0 }, 'You can cancel at any time.'],
    [{ noticeDays: 1 }, 'You can cancel with a day’s notice.'],
    [{ noticeDays: 30 }, 'You can cancel with 30 days’ notice.'],
    [{ availableFrom: '2027-01-02' }, 'We can start right away.'],
    [{ availableFrom: '2027-01-10' }, 'We can start on January 10.'],
    [{ availableFrom: '2028-01-10' }, 'We can start on January 10, 2028.'],
  ])('states terms=%j', (terms, expectedSentence) => {
    expect(Object.values(draftSentences({ terms }))).toContain(expectedSentence);
  });

  it('does not call cleaning included when the pitch omits that service', () => {
    const terms = { services: ['guest_comms'], isCleaningBilledSeparately: false };

    expect(draftSentences({ terms }).cleaning).toBe('');
  });

  it.each([
    [{ insuranceStatus: 'reported', capacityMax: 9 }, 'We carry insurance.'],
    [{ capacityMax: 10 }, 'We have room for one more home.'],
    [{ capacityCurrent: 0, capacityMax: 2 }, 'We have room for 2 homes.'],
    [
      { experienceYears: 1 },
      'We’re Laurel Ridge Hosts, and we’ve looked after rental homes for a year.',
    ],
  ])('states profile=%j', (profile, expectedSentence) => {
    expect(Object.values(draftSentences({ profile }))).toContain(expectedSentence);
  });

  it.each([
    [
      'Snow piles up, and the hot tub needs care.',
      'Our specialties include hot tubs and snow removal.',
    ],
    [
      'We list on Airbnb and have a strict HOA.',
      'Our specialties include Airbnb setup and HOA rules.',
    ],
    ['The septic tank needs new photos.', ''],
  ])('names only the specialties in brief=%j', (brief, expectedSentence) => {
    const profile = { specialties: ['Hot Tubs', 'Snow removal', 'Airbnb setup', 'HOA rules'] };

    expect(draftSentences({ profile, card: { brief } }).specialties).toBe(expectedSentence);
  });
});
