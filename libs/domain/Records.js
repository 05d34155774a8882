/**
 * Helpers for the record rules. A rule takes the collections (`records`) and returns either
 * `{ error }` or `{ changes, ...result }`, where `changes` holds the replaced collections.
 * Unchanged collections and records keep their identity, which is how writes are detected.
 */

export const NOT_FOUND = { error: 'notFound' };

export function toTimestamp(milliseconds) {
  return new Date(milliseconds).toISOString();
}

export function findRecord(collection, id) {
  return collection.find((record) => record.id === id);
}

export function compareByOrder(first, second) {
  return first.order - second.order;
}

/** Chronological comparison of two ISO timestamps. */
export function compareTimestamps(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Like `filter`, but returns `collection` itself if every record passes. */
export function filterRecords(collection, predicate) {
  return collection.every(predicate) ? collection : collection.filter(predicate);
}

/** Returns `record` itself if it already has the values of `fields`. */
export function mergeFields(record, fields) {
  const isUnchanged = Object.keys(fields).every((name) => record[name] === fields[name]);
  return isUnchanged ? record : { ...record, ...fields };
}

/** Like `map`, but returns `collection` itself if no record was replaced. */
export function mapRecords(collection, transform) {
  const result = collection.map(transform);
  return result.every((record, index) => record === collection[index]) ? collection : result;
}

export function updateRecord(collection, id, fields) {
  const index = collection.findIndex((record) => record.id === id);
  if (index === -1) return collection;
  const record = mergeFields(collection[index], fields);
  if (record === collection[index]) return collection;
  const result = collection.slice();
  result[index] = record;
  return result;
}

/** The `order` that sorts after every record of the space. */
export function getNextOrder(collection, spaceId) {
  return collection.reduce(
    (nextOrder, record) =>
      record.order >= nextOrder && record.spaceId === spaceId ? record.order + 1 : nextOrder,
    0
  );
}

/** Redistributes the `order` values of the records in `ids` to follow the sequence of `ids`. */
export function reorderRecords(collection, ids) {
  const ordersById = new Map(collection.map((record) => [record.id, record.order]));
  const existingIds = [...new Set(ids)].filter((id) => ordersById.has(id));
  const orders = existingIds.map((id) => ordersById.get(id)).sort((a, b) => a - b);
  existingIds.forEach((id, index) => ordersById.set(id, orders[index]));
  return mapRecords(collection, (record) =>
    mergeFields(record, { order: ordersById.get(record.id) })
  );
}

/**
 * Adds the deleted tabs or favorites of one space back at their positions. A record whose folder
 * no longer exists loses its `folderId`; records that reused an `order` since then move to the end.
 */
export function reinsertRecords(collection, deletedRecords, folders) {
  const { spaceId } = deletedRecords[0];
  const deletedOrders = new Set(deletedRecords.map((record) => record.order));
  const firstReusedOrder = collection
    .filter((record) => record.spaceId === spaceId && deletedOrders.has(record.order))
    .reduce((minimum, record) => Math.min(minimum, record.order), Infinity);
  const orderOffset = getNextOrder(deletedRecords, spaceId) - firstReusedOrder;
  const folderIds = new Set(folders.map((folder) => folder.id));
  return [
    ...collection.map((record) =>
      record.order >= firstReusedOrder && record.spaceId === spaceId
        ? { ...record, order: record.order + orderOffset }
        : record
    ),
    ...deletedRecords.map((record) =>
      folderIds.has(record.folderId) ? record : mergeFields(record, { folderId: null })
    )
  ];
}
