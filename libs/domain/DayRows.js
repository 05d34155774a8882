import { toTimestamp } from './Records';

/**
 * The rows of a list grouped by local day: a 'label' row with the `dayStart` of each day, then a
 * 'page' row for each of its records. `records` must be sorted by `timestampField`, newest first.
 */
export function buildDayRows(records, timestampField) {
  const rows = [];
  let dayStartTimestamp = null;
  let previousRow = null;

  // Parsing a date is slow on Hermes, so it happens once a day and records compare as ISO strings.
  for (let index = 0; index < records.length; index++) {
    const page = records[index];
    const timestamp = page[timestampField];
    const isFirst = dayStartTimestamp === null || timestamp < dayStartTimestamp;
    if (isFirst) {
      const dayStart = new Date(timestamp).setHours(0, 0, 0, 0);
      dayStartTimestamp = toTimestamp(dayStart);
      rows.push({ type: 'label', key: dayStartTimestamp, dayStart });
    } else {
      previousRow.isLast = false;
    }
    previousRow = { type: 'page', key: page.id, page, isFirst, isLast: true };
    rows.push(previousRow);
  }
  return rows;
}
