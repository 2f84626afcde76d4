import { listPitchActions } from '../../src/pitches/pitch-transitions';

describe('listPitchActions', () => {
  it.each([
    ['sent', 'owner', ['read', 'declined', 'accepted']],
    ['read', 'owner', ['declined', 'accepted']],
    ['sent', 'cohost', ['withdrawn']],
    ['read', 'cohost', ['withdrawn']],
  ])('for a %s pitch, offers the %s %j', (status, role, expectedActions) => {
    expect(listPitchActions(status, role)).toEqual(expectedActions);
  });

  it.each(['declined', 'accepted', 'withdrawn', 'closed'])('offers nothing when %s', (status) => {
    expect(listPitchActions(status, 'owner')).toEqual([]);
    expect(listPitchActions(status, 'cohost')).toEqual([]);
  });
});
