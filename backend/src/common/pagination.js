import { InvalidFieldException } from './errors/api-exceptions';
import { ObjectField, QueryIntegerField, StringField } from './fields';

export class PageQueryDto {
  @StringField({ isOptional: true, maxLength: 500, description: 'A previous `nextCursor`.' })
  cursor;

  @QueryIntegerField({ minimum: 1, maximum: 100 })
  limit = 20;
}

/** The response class for a list: `class PitchPageDto extends PageType(PitchDto) {}`. */
export function PageType(itemDtoClass) {
  class PageDto {
    @ObjectField(itemDtoClass, { isArray: true })
    items;

    @StringField({ isNullable: true })
    nextCursor;
  }
  return PageDto;
}

const CURSOR_SEPARATOR = '\n';

function encodeCursor(sortKey) {
  const parts = sortKey.map((value) => (value instanceof Date ? value.toISOString() : value));
  return Buffer.from(parts.join(CURSOR_SEPARATOR)).toString('base64url');
}

/** Returns the sort key in `cursor` as SQL parameters; on the first page they are all null. */
export function decodeCursor(cursor, keyLength) {
  if (!cursor) {
    return Array(keyLength).fill(null);
  }
  const parts = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
  if (parts.length !== keyLength) {
    throw new InvalidFieldException({
      field: 'cursor',
      message: `cursor has ${parts.length} values, expected ${keyLength}`,
      reason: 'Please refresh this list.',
    });
  }
  return parts;
}

/**
 * Builds `{ items, nextCursor }` from a query that selected up to `limit + 1` rows.
 * The client can decode a cursor, so `getSortKey` must return only values that it may see.
 */
export function buildPage(rows, { limit, getSortKey, toItem = (row) => row }) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(toItem),
    nextCursor: rows.length > limit ? encodeCursor(getSortKey(pageRows.at(-1))) : null,
  };
}
