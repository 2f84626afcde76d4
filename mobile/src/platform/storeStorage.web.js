function readRecords(storeName) {
  return Object.entries(localStorage)
    .filter(([key]) => key.startsWith(`${storeName}:`))
    .map(([, json]) => JSON.parse(json))
    .sort((first, second) => first.position - second.position);
}

/**
 * A zustand storage with one localStorage key per entry of the state. localStorage has no lock, so
 * a tab that wrote the whole state could overwrite an entry that another tab had just added.
 *
 * @param {object} converters
 * @param {(state: object) => [string, any][]} converters.toEntries Ordered `[id, value]` pairs.
 * @param {(entries: [string, any][]) => object} converters.fromEntries
 */
export function createStoreStorage({ toEntries, fromEntries }) {
  // The records that this tab has read or written. It leaves every other key alone.
  let recordById = new Map();

  function getItem(storeName) {
    const records = readRecords(storeName);
    recordById = new Map(records.map((record) => [record.id, record]));
    const state = fromEntries(records.map(({ id, value }) => [id, value]));
    return { state, version: records[0]?.version };
  }

  const getNextPosition = () =>
    Math.max(0, ...Array.from(recordById.values(), (record) => record.position)) + 1;

  function setItem(storeName, { state, version }) {
    const valueById = new Map(toEntries(state));
    for (const id of new Set([...recordById.keys(), ...valueById.keys()])) {
      const storedRecord = recordById.get(id);
      const value = valueById.get(id);
      if (value === undefined) {
        localStorage.removeItem(`${storeName}:${id}`);
        recordById.delete(id);
      } else if (value !== storedRecord?.value || version !== storedRecord.version) {
        const position = storedRecord?.position ?? getNextPosition();
        const record = { id, value, version, position };
        localStorage.setItem(`${storeName}:${id}`, JSON.stringify(record));
        recordById.set(id, record);
      }
    }
  }

  return { getItem, setItem };
}
