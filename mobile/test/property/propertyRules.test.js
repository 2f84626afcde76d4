import { describeHiddenCohosts } from '../../src/utils/property/formatOwnProperty';
import { buildPrivacyConfirmation } from '../../src/utils/property/privacyConfirmation';
import {
  ANOTHER_COUNTY,
  clampPoint,
  reconcileLocation,
} from '../../src/utils/property/propertyLocation';
import { DEFAULT_PRIVACY, pickDetailChanges } from '../../src/utils/property/propertyValues';
import {
  applyOutboxItems,
  listUncorrectedErrors,
  mergeQueuedProperties,
} from '../../src/utils/property/queuedProperty';
import { buildFieldRefusal, buildProperty, buildResolution } from './propertyFixtures';

const buildItem = (type, variables, error = null) => ({ type, variables, error });

describe('reconcileLocation', () => {
  const location = { townId: 'milford', county: 'Wayne', lat: 41.4, lng: -75 };
  const resolution = buildResolution({ counties: ['Pike', 'Wayne'] });

  it('keeps the county and the point within the same town', () => {
    expect(reconcileLocation(location, resolution)).toEqual(location);
  });

  it('starts another town at its centre and likeliest county', () => {
    expect(reconcileLocation({ ...location, townId: 'hawley' }, resolution)).toEqual({
      townId: 'milford',
      county: 'Pike',
      lat: 41.32,
      lng: -74.88,
    });
  });

  it('keeps a county that was chosen offline', () => {
    expect(reconcileLocation({ ...location, townId: null }, resolution).county).toBe('Wayne');
  });

  it('preselects another county for a ZIP code that is mostly outside the region', () => {
    const edgeResolution = buildResolution({
      townId: 'white-haven',
      mayBeOutsideRegion: true,
      isCountyConfirmationRequired: true,
    });

    expect(reconcileLocation(location, edgeResolution).county).toBe(ANOTHER_COUNTY);
  });
});

describe('the editor’s values', () => {
  it('clamps a point to the range that the server accepts', () => {
    expect(clampPoint({ lat: 45, lng: -80 })).toEqual({ lat: 42.2, lng: -76.3 });
  });

  it('sends the unchanged county with a new address', () => {
    const property = buildProperty();

    const changes = pickDetailChanges(property, { ...property, addressLine: '5 Main Ave, 18428' });

    expect(changes).toMatchObject({ addressLine: '5 Main Ave, 18428', county: 'Pike' });
  });
});

describe('queued changes', () => {
  it('lists a property once when its creation arrived but the answer did not', () => {
    const property = buildProperty();
    const creation = buildItem('createProperty', { propertyId: property.id, values: {} });

    expect(mergeQueuedProperties([property], [creation])).toMatchObject([{ isLocalOnly: false }]);
  });

  it('applies a queued order to saved and queued photos', () => {
    const { photos } = applyOutboxItems(buildProperty({ photos: [{ id: 'a' }, { id: 'b' }] }), [
      buildItem('addPropertyPhoto', { photoId: 'c' }),
      buildItem('reorderPropertyPhotos', { photoIds: ['c', 'b'] }),
    ]);

    expect(photos.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });

  it('drops the error of a field that a later edit changed', () => {
    const variables = { values: { brief: 'Text' } };
    const property = applyOutboxItems(buildProperty(), [
      buildItem('updateProperty', variables, buildFieldRefusal('brief', 'Remove the phone.')),
      buildItem('updateProperty', variables),
    ]);

    expect(listUncorrectedErrors(property)).toEqual([]);
  });
});

describe('privacy wording', () => {
  it.each([
    [{ isPrivate: true }, /first name, title, photos and link/],
    [{ locationPrecision: 'county' }, /see the town/],
    [{ isHiddenFromNewCohosts: true }, /who joined after/],
    [{ hiddenCohosts: [{ id: 'a', businessName: 'Summit View' }] }, /Summit View will be able/],
  ])('asks before removing the protection %j', (protection, expectedPattern) => {
    const { bulletPoints } = buildPrivacyConfirmation({
      savedSettings: { ...DEFAULT_PRIVACY, ...protection },
      settings: DEFAULT_PRIVACY,
    });

    expect(bulletPoints).toEqual([expect.stringMatching(expectedPattern)]);
  });

  it('says that hiding a fresh copy ends contact about the original', () => {
    const { bulletPoints } = buildPrivacyConfirmation({
      savedSettings: DEFAULT_PRIVACY,
      settings: { ...DEFAULT_PRIVACY, hiddenCohosts: [{ id: 'a', businessName: 'Summit View' }] },
      isFreshCopy: true,
    });

    expect(bulletPoints.slice(2)).toEqual([
      expect.stringMatching(/Summit View.*This search has ended/),
    ]);
  });

  it('names the first three hidden co-hosts', () => {
    const hiddenCohosts = [...'ABCDE'].map((businessName) => ({ businessName }));

    expect(describeHiddenCohosts({ hiddenCohosts, isHiddenFromNewCohosts: true })).toBe(
      'Hidden from A, B, C, 2 more and co-hosts who join later.',
    );
  });
});
