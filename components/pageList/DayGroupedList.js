import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useContentInsets from '../../hooks/useContentInsets';
import useCurrentTime from '../../hooks/useCurrentTime';
import useServices from '../../hooks/useServices';
import { buildDayRows } from '../../libs/domain/DayRows';
import { filterPages } from '../../libs/domain/TextSearch';
import { formatClockTime, formatDay } from '../../libs/format/Dates';
import RowList from '../common/RowList';
import SearchBar from '../common/SearchBar';
import NoResultsPanel from './NoResultsPanel';
import PageRow from './PageRow';
import RowLabel from './RowLabel';

const DayLabel = memo(function DayLabel({ dayStart, now }) {
  const { t, i18n } = useTranslation();
  return <RowLabel>{formatDay(dayStart, now, i18n.language, t)}</RowLabel>;
});

const TimedPageRow = memo(function TimedPageRow({ timestamp, uses24HourClock, ...rowProps }) {
  const { i18n } = useTranslation();
  const clockTime = formatClockTime(timestamp, i18n.language, uses24HourClock);
  return <PageRow clockTime={clockTime} {...rowProps} />;
});

const DayRows = memo(function DayRows({ pages, query, timestampField, handlers, now, testID }) {
  const uses24HourClock = useServices().localization.uses24HourClock();
  const rows = useMemo(
    () => buildDayRows(filterPages(pages, query), timestampField),
    [pages, query, timestampField]
  );

  function renderRow(row) {
    if (row.type === 'label') return <DayLabel dayStart={row.dayStart} now={now} />;
    return (
      <TimedPageRow
        page={row.page}
        timestamp={row.page[timestampField]}
        uses24HourClock={uses24HourClock}
        query={query}
        handlers={handlers}
        isFirst={row.isFirst}
        isLast={row.isLast}
      />
    );
  }

  if (rows.length === 0) return <NoResultsPanel />;
  return <RowList key={query} rows={rows} renderRow={renderRow} testID={testID} />;
});

/**
 * `pages` grouped by the local day of their `timestampField`, between `header` and a search field.
 * `pages` must be newest first. `handlers` is described in `PageRow`. In landscape the keyboard
 * hides `header`, to leave room for results.
 */
export default function DayGroupedList({ header, searchLabel, ...listProps }) {
  const now = useCurrentTime();
  const { isLandscape } = useContentInsets();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  // A new time zone moves the day boundaries, so the key groups the rows again.
  const timeZoneOffset = new Date(now).getTimezoneOffset();
  return (
    <>
      {!(isLandscape && isSearchFocused) && header}
      <DayRows key={timeZoneOffset} query={deferredQuery} now={now} {...listProps} />
      <SearchBar
        label={searchLabel}
        query={query}
        onChangeQuery={setQuery}
        onFocus={() => setIsSearchFocused(true)}
        onBlur={() => setIsSearchFocused(false)}
      />
    </>
  );
}
