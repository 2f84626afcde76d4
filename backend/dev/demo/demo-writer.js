import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { executeStatement } from '../../src/database/statements';
import { insertTableRow } from '../insert-row';
import { buildDemoEmail } from '../test-logins';

// A scene comes out 1,080 pixels wide, which serves as both the full size and the thumbnail.
const RASTER_DPI = 108;

const rasterizeSvg = (svg) =>
  sharp(Buffer.from(svg), { density: RASTER_DPI })
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();

/** Writes rows and photos, and indexes the rows by the names that the data files use. */
export class DemoWriter {
  userByName = new Map();
  cohostByKey = new Map();
  propertyByTitle = new Map();
  photosBySvg = new Map();

  constructor(client) {
    this.client = client;
  }

  queryRows(sql, parameters) {
    return executeStatement(this.client, sql, parameters);
  }

  insertRow(tableName, values) {
    return insertTableRow(this.client, tableName, values);
  }

  async findOrCreateUser(displayName, values) {
    if (!this.userByName.has(displayName)) {
      const user = await this.insertRow('users', {
        displayName,
        email: buildDemoEmail(displayName),
        // 555-0100 to 555-0199 are reserved for fiction.
        phone: `+15705550${100 + this.userByName.size}`,
        ...values,
      });
      this.userByName.set(displayName, user);
    }
    return this.userByName.get(displayName);
  }

  /** Returns the photo's id at once, because its parent row is inserted first and refers to it. */
  queuePhoto(svg, parent) {
    const photo = { id: randomUUID(), ...parent };
    this.photosBySvg.set(svg, [...(this.photosBySvg.get(svg) ?? []), photo]);
    return photo.id;
  }

  async writeQueuedPhotos(photoStorageService) {
    for (const photo of [...this.photosBySvg.values()].flat()) {
      await this.insertRow('photos', photo);
    }
    const writes = [...this.photosBySvg].map(async ([svg, photos]) => {
      const buffer = await rasterizeSvg(svg);
      const bufferBySize = { full: buffer, thumbnail: buffer };
      await Promise.all(photos.map(({ id }) => photoStorageService.writeFiles(id, bufferBySize)));
    });
    await Promise.all(writes);
  }
}
