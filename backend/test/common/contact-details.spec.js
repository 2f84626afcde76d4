import {
  assertNoContactDetails,
  findContactDetails,
  findLinks,
} from '../../src/common/contact-details';

const ORDINARY_TEXTS = [
  'We grossed $84,500 in 2025 and $112,300 in 2026, at $325-$450 a night.',
  'Rates run 250-1200 a night, and revenue was 65000-72000.',
  'Nightly rates are 215/350/1200 for weekday/weekend/week.',
  'Our packages cost $215-350-1200.',
  'Cleaning is 185.00, linens 45.00, hot tub service 1200.00 a year.',
  'Available from 3/15/2027, or 2027-04-01 at the latest. Closed 12.24.2026 - 01.02.2027.',
  'Superhost in 2019 2020 2021 and 2023-2026.',
  'We booked 215 nights in 2025, 240 2026.',
  'We cover 18337, 18336 18428 and 18301-4402.',
  'Guest support 24/7, 365 days a year (24/7/365). Call 911 in an emergency.',
  'Check-in 4:00-10:00 p.m., check-out 10 a.m. Turnovers @ $150, check-in @4pm.Thanks',
  'The house has a hot tub.It needs weekly care.',
  'It sleeps ten.So weekends fill.No pets.My cleaner left.In winter we plow.Be quick.',
  'there is a hot tub.it needs weekly care.so does the pool',
  'It is on the lake.House rules are strict.Info on request.Rentals are weekly.',
  'We have a pool.No/low setup fee preferred.',
  'Gross was $90k.Net was lower. We need help.Co-host must be local.',
  '4 bed/2.5 bath, 2,400 sq.ft. near Mt.Pocono, i.e. off Rt.611 and I-80, rated 4.92/5.',
  'We list on Airbnb, Vrbo and Booking.com.',
  'Township permit no. 2024-001234, policy 4471-220-98.',
  'We look at Gmail daily and are good at pricing. Come and see.',
  'Call me about the 300-1200 range.',
];

describe('findContactDetails', () => {
  it.each(ORDINARY_TEXTS)('finds nothing in: %s', (text) => {
    expect(findContactDetails(text)).toEqual([]);
  });

  it.each([
    '(570) 555-0142',
    '(570)555-0142',
    '570-555-0142',
    '570.555.0142',
    '570 555 0142',
    '570 - 555 - 0142',
    '570–555–0142',
    '570/555-0142',
    '570-5550142',
    '5705550142',
    '1-800-555-0142',
    '+1 (570) 555-0142',
    '+15705550142',
    '5 7 0 5 5 5 0 1 4 2',
    '555-123-4567',
    '555-0142',
    '+44 20 7946 0958',
    'dana@example.com',
    'Dana.Whitfield+lodge@mail.example.co.uk',
    'dana@hemlock.rentals',
    'dana @ example.com',
    'dana (at) example (dot) com',
    'dana [at] example.com',
    'dana at example dot com',
  ])('finds exactly %s', (contactDetail) => {
    expect(findContactDetails(`Sleeps 10. Text me at ${contactDetail}. Thanks!`)).toEqual([
      contactDetail,
    ]);
  });

  it.each([
    'Call 570-555-0142 24/7',
    'Milford, PA 18337 570-555-0142',
    'cell:570-555-0142,any time',
    'call570-555-0142today',
    '🏡 Dana (570-555-0142)',
  ])('separates the phone number from the adjacent text in: %s', (text) => {
    expect(findContactDetails(text)).toEqual(['570-555-0142']);
  });

  it('does not read a listing id as a phone number', () => {
    expect(findContactDetails('See airbnb.com/rooms/5705550142')).toEqual([]);
  });

  it('returns each distinct match once', () => {
    const text = 'dana@example.com, 570-555-0142 or 570-555-0199. Again: 570-555-0142';

    expect(findContactDetails(text)).toEqual(['dana@example.com', '570-555-0142', '570-555-0199']);
  });
});

describe('findLinks', () => {
  it.each([...ORDINARY_TEXTS, 'Write to dana@example.com'])('finds nothing in: %s', (text) => {
    expect(findLinks(text)).toEqual([]);
  });

  it.each([
    'https://www.airbnb.com/rooms/123?adults=2',
    'http://hemlock.example',
    'airbnb.com/h/hemlock-lodge',
    'booking.com/hotel/us/hemlock.html',
    'abnb.me/x7Yz',
    'www.hemlocklodge.it',
    'HemlockLodge.com',
    'HemlockLodge.Com',
    'HEMLOCKLODGE.NET',
    'hemlocklodge.co',
    'hemlock.rentals',
  ])('finds exactly %s', (link) => {
    expect(findLinks(`Photos are at ${link}. Have a look (${link})!`)).toEqual([link]);
  });
});

describe('assertNoContactDetails', () => {
  it('accepts absent fields', () => {
    expect(() => assertNoContactDetails({ brief: null, title: undefined })).not.toThrow();
  });

  it('marks the matches in each field that has one', () => {
    const textByField = { title: 'Hemlock Lodge', brief: 'Call 570-555-0142' };

    expect(() => assertNoContactDetails(textByField)).toThrow(
      expect.objectContaining({
        code: 'TEXT_HAS_CONTACT_DETAILS',
        fieldErrors: [expect.objectContaining({ field: 'brief', markedTexts: ['570-555-0142'] })],
      }),
    );
  });
});
