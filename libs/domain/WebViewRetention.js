/**
 * Returns at most `capacity` of `recentIds` (most recently used first), in the same order.
 * `priorityIds` (most important first) are kept before any other id.
 */
export function selectRetainedIds(recentIds, priorityIds, capacity) {
  const rankedIds = new Set([...priorityIds.filter((id) => recentIds.includes(id)), ...recentIds]);
  const retainedIds = [...rankedIds].slice(0, capacity);
  return recentIds.filter((id) => retainedIds.includes(id));
}
