import { assertValidBrief } from '../../src/properties/brief/brief-check';

const PRIVATE_PROPERTY = {
  isPrivate: true,
  locationPrecision: 'county',
  ownerName: 'Dana Whitfield',
  title: 'Hemlock Lodge',
  addressLine: '118 Sawkill Rd, Milford, PA 18337',
  townName: 'Milford',
};

function listMarkedTexts(brief, overrides) {
  try {
    assertValidBrief({ ...PRIVATE_PROPERTY, ...overrides, brief });
    return [];
  } catch (error) {
    return error.fieldErrors[0].markedTexts;
  }
}

describe('the brief check', () => {
  it.each([
    ['Ask for Dana Whitfield.', {}, ['Dana Whitfield']],
    ['ask for dana', {}, ['dana']],
    ['The Whitfields visit in July.', {}, ['Whitfields']],
    ['It is Dana’s second home.', {}, ['Dana’s']],
    ['Dana Whitfield owns it. Thanks, Dana', {}, ['Dana Whitfield', 'Dana']],
    ['Talk to Jose.', { ownerName: 'José Peña' }, ['Jose']],
    ['The O’Brien family', { ownerName: "Pat O'Brien" }, ['O’Brien']],
    ['My name is Will.', { ownerName: 'Will Carter' }, ['Will']],
    ['We need a cleaner.\nThanks,\nWill', { ownerName: 'Will Carter' }, ['Will']],
    ['Will and I live in Queens.', { ownerName: 'Ana and Will' }, ['Will']],
    ['Hi, I’m May.', { ownerName: 'May Chen' }, ['May']],
    ['May Chen is the owner.', { ownerName: 'May Chen' }, ['May Chen']],
    ['Write to Mr. Brown first.', { ownerName: 'Tom Brown' }, ['Brown']],
    ['Write to Mrs. Woods first.', { ownerName: 'Elle Woods' }, ['Woods']],
    ['ask for sandy brown', { ownerName: 'Sandy Brown' }, ['sandy brown']],
    ['LAKESIDE RETREAT needs help.', { title: 'Lakeside Retreat' }, ['LAKESIDE RETREAT']],
    ['Guests love hemlock  lodge.', {}, ['hemlock  lodge']],
    ['Hemlock Lodge needs help.', { title: 'The Hemlock Lodge | Hot tub' }, ['Hemlock Lodge']],
    ['Eagles Nest sleeps ten.', { title: 'Eagle’s Nest' }, ['Eagles Nest']],
    ['Known as Pine and Pond.', { title: 'Pine & Pond' }, ['Pine and Pond']],
    ['We list it as Lakeside Retreat.', { title: 'Lakeside Retreat' }, ['Lakeside Retreat']],
    ['We list it as Lakeside A-frame.', { title: 'Lakeside A-frame' }, ['Lakeside A-frame']],
    ['It is at 118 Sawkill Road.', {}, ['118 Sawkill Road']],
    ['It is at 118 sawkill.', {}, ['118 sawkill']],
    ['The last house on Sawkill Rd.', {}, ['Sawkill Rd']],
    ['The last house on Sawkill.', {}, ['on Sawkill']],
    ['just off sawkill', {}, ['off sawkill']],
    ['Our Sawkill house needs help.', {}, ['Sawkill']],
    ['The last house on Church.', { addressLine: '42 Church St, Hawley' }, ['on Church']],
    ['On Sawkill Rd.', { addressLine: 'Hemlock Farms, 118 Sawkill Road, Milford' }, ['Sawkill Rd']],
    ['At 12 Main Street.', { addressLine: '12 n main st milford pa' }, ['12 Main Street']],
    ['At 2150 Rt. 209.', { addressLine: '2150 Route 209, Sciota' }, ['2150 Rt. 209']],
    ['Five minutes from MILFORD.', {}, ['MILFORD']],
    ['Near Mt. Pocono.', { townName: 'Mount Pocono' }, ['Mt. Pocono']],
    ['near lake harmony', { townName: 'Lake Harmony' }, ['lake harmony']],
    ['Our mountain home in Mountain Home', { townName: 'Mountainhome' }, ['Mountain Home']],
    ['The house is in Effort.', { townName: 'Effort' }, ['Effort']],
    ['Effort, PA cabin.', { townName: 'Effort' }, ['Effort']],
    ['See airbnb.com/rooms/123', {}, ['airbnb.com/rooms/123']],
    ['Call (570) 555-0142.', { isPrivate: false }, ['(570) 555-0142']],
    ['Write to dw@example.com.', { isPrivate: false }, ['dw@example.com']],
  ])('refuses %j given %j', (brief, overrides, expectedTexts) => {
    expect(listMarkedTexts(brief, overrides)).toEqual(expectedTexts);
  });

  it.each([
    ['Will you cover weekends? Guests will need help.', { ownerName: 'Will Carter' }],
    ['We may start in May. May is our slow month.', { ownerName: 'May Chen' }],
    ['Guests will cook a lot.', { ownerName: 'Will Cook' }],
    ['Bill us monthly, and mark the price down.', { ownerName: 'Bill Mark Price' }],
    ['The house has a sauna and a grill.', { ownerName: 'Ha and A. Do' }],
    ['Ten minutes from Jim Thorpe, not in Wayne County.', { ownerName: 'Jim Wayne' }],
    ['One of the best family rentals in the Pocono area.', { ownerName: 'The Pocono Family LLC' }],
    ['Weekly cleaning.', { ownerName: null }],
    ['Cabin sleeps six. The cabin needs weekly cleaning.', { title: 'Cabin' }],
    ['Our lake house needs a cleaner.', { title: 'Lake House' }],
    ['It is a 3 bedroom chalet.', { title: '3 Bedroom Chalet' }],
    ['Someone must drain the hot tub.', { title: 'Hemlock Lodge | Hot tub' }],
    ['Weekly cleaning.', { title: '🌲 (*' }],
    ['A short walk to the lake.', { addressLine: '9 Lake Dr, Milford' }],
    ['A dock on Lake Wallenpaupack.', { addressLine: '9 Lake Dr, Milford' }],
    ['Near the State Park. Guests rely on park maps.', { addressLine: '9 Park Ave, Milford' }],
    ['Guests feed the deer. Deer eat the garden.', { addressLine: '9 Deer Ln, Milford' }],
    ['Near Bushkill Falls.', { addressLine: '9 Bushkill Rd, Milford' }],
    ['Five minutes from Route 209.', { addressLine: '2150 Route 209, Sciota' }],
    ['Effort matters. We want real effort.', { townName: 'Effort' }],
    ['A classic Pocono lake house.', { townName: 'Pocono Lake' }],
    ['Five minutes from Milford.', { locationPrecision: 'town' }],
    ['We made $118,000 in 2025 over 210 nights; check-in is at 4 p.m.', {}],
    ['Dana’s Hemlock Lodge in Milford: airbnb.com/rooms/123', { isPrivate: false }],
  ])('passes %j given %j', (brief, overrides) => {
    expect(listMarkedTexts(brief, overrides)).toEqual([]);
  });
});
