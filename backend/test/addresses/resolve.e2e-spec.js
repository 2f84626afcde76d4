import { createApiClient } from '../support/api-client';

const resolveAddress = (addressLine) =>
  createApiClient().post('/addresses/resolve').send({ addressLine });

describe('POST /addresses/resolve', () => {
  it('gives a visitor the town, its centre and the candidate counties', async () => {
    const response = await resolveAddress('14 Birch Rd, Hawley, PA 18428');

    expect(response.body).toEqual({
      townId: 'hawley',
      townName: 'Hawley',
      counties: ['Pike', 'Wayne'],
      mayBeOutsideRegion: false,
      isCountyConfirmationRequired: false,
      lat: expect.closeTo(41.48, 1),
      lng: expect.closeTo(-75.18, 1),
      notice: null,
    });
  });

  it('flags a ZIP that is mostly outside the region', async () => {
    const response = await resolveAddress('14 Birch Rd, White Haven, PA 18661');

    expect(response.body).toMatchObject({
      counties: ['Carbon'],
      mayBeOutsideRegion: true,
      isCountyConfirmationRequired: true,
    });
  });

  it('gives a notice when the ZIP belongs to an adjacent town', async () => {
    const response = await resolveAddress('14 Birch Rd, Stroudsburg, PA 18301');

    expect(response.body).toMatchObject({
      townId: 'east-stroudsburg',
      notice: expect.stringContaining('For Stroudsburg, use 18360'),
    });
  });

  it('refuses an address in another state', async () => {
    const response = await resolveAddress('14 Birch Rd, Milford, CT 06460');

    expect(response.body).toMatchObject({
      statusCode: 422,
      fieldErrors: [{ field: 'addressLine', reason: 'Outside our current area' }],
    });
  });
});
