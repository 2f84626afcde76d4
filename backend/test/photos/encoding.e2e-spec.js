import sharp from 'sharp';
import { createImage, createJpegBuffer, createProperty } from '../factories';
import { postPhoto } from '../properties/property-requests';
import { createApiClient } from '../support/api-client';

const uploadFile = async (buffer) => (await postPhoto(await createProperty(), buffer)).body;

async function readMetadata(url) {
  const response = await createApiClient().get(url);
  return sharp(response.body).metadata();
}

describe('an uploaded photo', () => {
  it.each(['url', 'thumbnailUrl'])('has no metadata at its %s', async (urlField) => {
    const buffer = await createImage()
      .withExif({ IFD0: { Artist: 'Dana Whitfield' }, IFD3: { GPSLatitude: '41/1 18/1 51/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Hemlock Lodge</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(await sharp(buffer).metadata()).toMatchObject({
      exif: expect.anything(),
      xmp: expect.anything(),
    });

    const photo = await uploadFile(buffer);

    const { format, exif, xmp } = await readMetadata(photo[urlField]);
    expect({ format, exif, xmp }).toEqual({ format: 'jpeg' });
  });

  it('is rotated by its EXIF orientation', async () => {
    const image = createImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 });

    const photo = await uploadFile(await image.jpeg().toBuffer());

    expect(await readMetadata(photo.url)).toMatchObject({ width: 48, height: 64 });
  });

  it('is scaled down to a full size and a thumbnail', async () => {
    const photo = await uploadFile(await createJpegBuffer({ width: 4000, height: 1000 }));

    expect(await readMetadata(photo.url)).toMatchObject({ width: 2048, height: 512 });
    expect(await readMetadata(photo.thumbnailUrl)).toMatchObject({ width: 720, height: 180 });
  });

  it.each(['png', 'webp'])('is converted from %s to JPEG', async (format) => {
    const photo = await uploadFile(await createImage().toFormat(format).toBuffer());

    expect((await readMetadata(photo.url)).format).toBe('jpeg');
  });

  it.each([
    ['text', () => Buffer.from('plain text')],
    ['empty', () => Buffer.alloc(0)],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    [
      'truncated',
      async () => (await createJpegBuffer({ width: 900, height: 900 })).subarray(0, 900),
    ],
  ])('is refused when the file is %s', async (description, createBuffer) => {
    expect(await uploadFile(await createBuffer())).toMatchObject({
      statusCode: 422,
      code: 'IMAGE_INVALID',
    });
  });

  it.each([
    ['15 MB', () => Buffer.alloc(15 * 1024 * 1024 + 1)],
    ['50 megapixels', () => createJpegBuffer({ width: 10_000, height: 5_001 })],
  ])('is refused above %s, naming the limit', async (limit, createBuffer) => {
    expect(await uploadFile(await createBuffer())).toMatchObject({
      statusCode: 413,
      reason: expect.stringContaining(limit),
    });
  });
});
