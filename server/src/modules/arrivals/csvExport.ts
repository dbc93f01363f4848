import {millisecondsInMinute} from 'date-fns/constants';
import Papa from 'papaparse';
import type {Language} from '../../http/schemas.js';
import type {Race} from '../races/schemas.js';
import type {ResultEntry} from '../results/schemas.js';
import {createZonedClock, type ZonedClock} from './zonedClock.js';

interface ExportColumn {
  names: Record<Language, string>;
  getValue(entry: ResultEntry): string | number | null;
}

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already starts with the guarding apostrophe gets another, because the importer removes one.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** With an offset, Excel keeps the cell as text; it would save a date cell without its seconds. */
function formatArrival(arrivalAt: string, clock: ZonedClock): string {
  const arrivalMs = Date.parse(arrivalAt);
  const offsetMs =
    Math.round(clock.getOffsetMs(arrivalMs) / millisecondsInMinute) *
    millisecondsInMinute;
  const localTime = new Date(arrivalMs + offsetMs)
    .toISOString()
    .replace('T', ' ')
    .replace(/(\.000)?Z$/, '');
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localTime}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

function listColumns(race: Race): ExportColumn[] {
  const clock = createZonedClock(race.timeZone);
  return [
    {names: {en: 'Rank', 'zh-Hans': '名次'}, getValue: entry => entry.rank},
    {
      names: {en: 'Ring', 'zh-Hans': '足环号'},
      getValue: entry => entry.ringNumber,
    },
    {
      names: {en: 'Owner', 'zh-Hans': '鸽主'},
      getValue: entry => entry.ownerName,
    },
    {
      names: {en: 'Arrival', 'zh-Hans': '归巢时间'},
      getValue: entry => formatArrival(entry.arrivalAt, clock),
    },
    {
      names: {en: 'Distance (m)', 'zh-Hans': '空距(米)'},
      getValue: entry => entry.distanceM,
    },
    {
      names: {en: 'Speed (m/min)', 'zh-Hans': '分速(米/分)'},
      getValue: entry => (entry.isSpeedPublished ? entry.speedMpm : null),
    },
    // The importer skips this column, so a computed speed is still computed after a round trip.
    {
      names: {en: 'Computed speed (m/min)', 'zh-Hans': '计算分速(米/分)'},
      getValue: entry =>
        entry.isSpeedPublished
          ? null
          : entry.speedMpm.toFixed(race.speedDecimalCount),
    },
  ];
}

/** Leaves out a column that is empty in every row. */
export function formatResultsCsv(
  race: Race,
  entries: ResultEntry[],
  language: Language,
): string {
  const columns = listColumns(race).filter(
    column =>
      entries.length === 0 ||
      entries.some(entry => column.getValue(entry) !== null),
  );
  const header = columns.map(column => column.names[language]);
  const rows = entries.map(entry =>
    columns.map(column => column.getValue(entry)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
