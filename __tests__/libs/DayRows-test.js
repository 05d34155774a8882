import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { transformFileSync } from '@babel/core';
import { buildDayRows } from '../../libs/domain/DayRows';

const toVisits = (timestamps) => timestamps.map((visitedAt, id) => ({ id, visitedAt }));

function compileModule(name) {
  const filePath = path.join(__dirname, '../../libs/domain', name);
  const plugins = ['@babel/plugin-transform-modules-commonjs'];
  return transformFileSync(filePath, { configFile: false, plugins }).code;
}

/** The row keys in `timeZone`. Jest cannot change its own time zone, so a child process runs it. */
function getRowKeysInTimeZone(timeZone, timestamps) {
  const script = `
    function loadModule(source, dependency) {
      const exports = {};
      new Function('exports', 'require', source)(exports, () => dependency);
      return exports;
    }
    const records = loadModule(${JSON.stringify(compileModule('Records.js'))});
    const { buildDayRows } = loadModule(${JSON.stringify(compileModule('DayRows.js'))}, records);
    const rows = buildDayRows(${JSON.stringify(toVisits(timestamps))}, 'visitedAt');
    console.log(JSON.stringify(rows.map((row) => row.key)));`;
  return JSON.parse(execFileSync(process.execPath, ['-e', script], { env: { TZ: timeZone } }));
}

test('no records give no rows', () => {
  expect(buildDayRows([], 'visitedAt')).toEqual([]);
});

test('each local day is one card under its own label', () => {
  const dates = [new Date(2027, 0, 10, 9), new Date(2027, 0, 10, 0), new Date(2027, 0, 9, 23, 59)];
  const visits = toVisits(dates.map((date) => date.toISOString()));
  expect(buildDayRows(visits, 'visitedAt')).toMatchObject([
    { type: 'label', dayStart: new Date(2027, 0, 10).getTime() },
    { page: visits[0], isFirst: true, isLast: false },
    { page: visits[1], isFirst: false, isLast: true },
    { type: 'label', dayStart: new Date(2027, 0, 9).getTime() },
    { page: visits[2], isFirst: true, isLast: true }
  ]);
});

test('a 25-hour day keeps its first and last minute together', () => {
  const timestamps = [
    '2026-11-02T05:00:00.000Z',
    '2026-11-02T04:59:00.000Z',
    '2026-11-01T04:00:00.000Z',
    '2026-11-01T03:59:00.000Z'
  ];
  expect(getRowKeysInTimeZone('America/New_York', timestamps)).toEqual([
    ...['2026-11-02T05:00:00.000Z', 0],
    ...['2026-11-01T04:00:00.000Z', 1, 2],
    ...['2026-10-31T04:00:00.000Z', 3]
  ]);
});

test('a 23-hour day does not take the last hour of the day before', () => {
  const timestamps = ['2026-03-29T21:59:00.000Z', '2026-03-28T22:30:00.000Z'];
  expect(getRowKeysInTimeZone('Europe/Berlin', timestamps)).toEqual([
    ...['2026-03-28T23:00:00.000Z', 0],
    ...['2026-03-27T23:00:00.000Z', 1]
  ]);
});

test('a day whose midnight is skipped starts at its first minute', () => {
  const timestamps = ['2022-09-11T04:00:00.000Z', '2022-09-11T03:59:00.000Z'];
  expect(getRowKeysInTimeZone('America/Santiago', timestamps)).toEqual([
    ...['2022-09-11T04:00:00.000Z', 0],
    ...['2022-09-10T04:00:00.000Z', 1]
  ]);
});
