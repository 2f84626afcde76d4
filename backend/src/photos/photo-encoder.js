import sharp from 'sharp';
import { ApiException, InvalidFieldException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { IMAGE_LIMIT_MEGAPIXELS } from '../common/limits';

const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 720;
const JPEG_QUALITY = 82;
// SVG is excluded: it is a document that can reference other files.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

function throwInvalidImage(message) {
  throw new InvalidFieldException({
    code: ErrorCode.IMAGE_INVALID,
    field: 'file',
    message,
    reason: 'That file isn’t a photo we can read. Choose a JPEG, PNG or WebP image.',
  });
}

async function assertAcceptedImage(buffer) {
  const { format, width, height } = await sharp(buffer, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwInvalidImage(`format=${format} is not accepted`);
  }
  if (width * height > IMAGE_LIMIT_MEGAPIXELS * 1_000_000) {
    throw new ApiException({
      statusCode: 413,
      code: ErrorCode.PAYLOAD_TOO_LARGE,
      message: `width=${width} by height=${height} exceeds ${IMAGE_LIMIT_MEGAPIXELS} megapixels`,
      reason: `That photo is too large. The limit is ${IMAGE_LIMIT_MEGAPIXELS} megapixels.`,
    });
  }
}

// sharp writes no metadata by default, so the EXIF orientation is applied first.
const encodeJpeg = (buffer, edgePixels) =>
  sharp(buffer)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();

/** Returns a JPEG buffer without metadata for each PhotoSize. */
export async function encodePhoto(buffer) {
  try {
    await assertAcceptedImage(buffer);
    const [full, thumbnail] = await Promise.all([
      encodeJpeg(buffer, FULL_EDGE_PIXELS),
      encodeJpeg(buffer, THUMBNAIL_EDGE_PIXELS),
    ]);
    return { full, thumbnail };
  } catch (error) {
    if (error instanceof ApiException) {
      throw error;
    }
    return throwInvalidImage(`file cannot be decoded: ${error.message}`);
  }
}
