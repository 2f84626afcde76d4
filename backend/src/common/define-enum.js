const nameByEnum = new WeakMap();

/**
 * Builds `{ GUEST_COMMS: 'guest_comms', ... }`. `name` is the enum's schema name in OpenAPI,
 * and therefore its name in the app's generated code.
 */
export function defineEnum(name, values) {
  const enumObject = Object.freeze(
    Object.fromEntries(values.map((value) => [value.toUpperCase(), value])),
  );
  nameByEnum.set(enumObject, name);
  return enumObject;
}

export const getEnumName = (enumObject) => nameByEnum.get(enumObject);
