export const EMPTY_LIST = [];

/** Caches `compute(object)` for as long as `object` is alive. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

/** A memoized function from a collection to a Map of its records by `fieldName`. */
export function createIndexGetter(fieldName) {
  return memoizeByIdentity((collection) => {
    const index = new Map();
    collection.forEach((record) => index.set(record[fieldName], record));
    return index;
  });
}

/**
 * Returns `(collection, id) => record`. It remembers each record's array index, which most changes
 * keep, so that a new version of a large collection is neither scanned nor indexed again.
 */
export function createRecordFinder() {
  const indexesById = new Map();
  return (collection, id) => {
    const candidate = collection[indexesById.get(id)];
    if (candidate?.id === id) return candidate;
    const index = collection.findIndex((record) => record.id === id);
    indexesById.set(id, index);
    return collection[index];
  };
}

function hasSameElements(first, second) {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/**
 * Returns `(collection, spaceId) => list`: the space's records that pass `predicate`, sorted with
 * `compare`. The list keeps its identity across collections that hold the same such records.
 */
export function createSpaceListGetter({ predicate, compare } = {}) {
  const getListsBySpaceId = memoizeByIdentity(() => new Map());
  // Keyed by the first record, so that the cache never keeps deleted or private records alive.
  const previousResults = new WeakMap();

  function computeList(collection, spaceId) {
    const group = collection.filter((record) => record.spaceId === spaceId);
    const records = predicate ? group.filter(predicate) : group;
    if (records.length === 0) return EMPTY_LIST;
    const previous = previousResults.get(records[0]);
    if (previous && hasSameElements(previous.records, records)) return previous.list;
    const list = compare ? records.slice().sort(compare) : records;
    previousResults.set(records[0], { records, list });
    return list;
  }

  return (collection, spaceId) => {
    const lists = getListsBySpaceId(collection);
    if (!lists.has(spaceId)) lists.set(spaceId, computeList(collection, spaceId));
    return lists.get(spaceId);
  };
}
