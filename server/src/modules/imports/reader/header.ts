import {MAX_HEADER_ROW_COUNT} from '../limits.js';
import type {ImportColumn, ImportError} from '../schemas.js';
import {cleanCell, type SheetRow} from './sheet.js';

export interface ColumnSet {
  required: ImportColumn[];
  optional: ImportColumn[];
}

export interface HeaderCell {
  column: ImportColumn;
  index: number;
  text: string;
  /** In lower case without spaces; empty when the header names none. */
  unit: string;
}

export interface Header {
  lineNumber: number;
  cellCount: number;
  cells: HeaderCell[];
}

const MAX_COLUMN_COUNT = 1000;

const NAMES_BY_COLUMN: Record<ImportColumn, string[]> = {
  rank: ['rank', 'position', 'pos', '名次', '排名', '获得名次'],
  ring: [
    'ring',
    'ringnumber',
    'ringno',
    'band',
    'bandnumber',
    'pigeon',
    '足环号',
    '足环号码',
    '环号',
  ],
  owner: [
    'owner',
    'ownername',
    'fancier',
    'name',
    '鸽主',
    '鸽主姓名',
    '鸽主名称',
    '姓名',
  ],
  arrival: ['arrival', 'arrivaltime', 'time', '归巢时间'],
  arrivalDate: ['arrivaldate', '归巢日期'],
  distance: ['distance', '空距', '距离'],
  speed: ['speed', 'velocity', '分速', '飞行速度'],
};

// Beside "Owner", a column called "Name" holds the pigeon's name.
const GENERIC_NAMES = new Set(['pigeon', 'name', 'time', '姓名', '距离']);

const BRACKETED_UNIT_PATTERN = /^(.*?)[([【](.*)[)\]】]/;
const BARE_UNIT_PATTERN =
  /^(distance|空距|距离|speed|velocity|分速|飞行速度)(?:in|[/,])?(k?m|米|公里|千米|miles|yards|[my]pm|[km]ph|.+\/.+)$/;

function splitHeaderText(text: string): {name: string; unit: string} {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_]/g, '');
  const [, name = compactText, unit = ''] =
    BRACKETED_UNIT_PATTERN.exec(compactText) ??
    BARE_UNIT_PATTERN.exec(compactText) ??
    [];
  return {name: name.replace(/[-.:#*]/g, ''), unit};
}

function parseHeader(row: SheetRow, {required, optional}: ColumnSet): Header {
  const candidates = row.cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cleanCell)
    .map((text, index) => ({text, index, ...splitHeaderText(text)}));
  const cells = [...required, ...optional].flatMap(column => {
    const matches = candidates.filter(({name}) =>
      NAMES_BY_COLUMN[column].includes(name),
    );
    const specificMatches = matches.filter(
      ({name}) => !GENERIC_NAMES.has(name),
    );
    return (specificMatches.length > 0 ? specificMatches : matches).map(
      ({index, text, unit}) => ({column, index, text, unit}),
    );
  });
  return {lineNumber: row.lineNumber, cellCount: row.cells.length, cells};
}

export function listMissingColumns(
  header: Header | undefined,
  columns: ColumnSet,
): ImportColumn[] {
  return columns.required.filter(
    column => !header?.cells.some(cell => cell.column === column),
  );
}

/** Returns the first of the leading rows that names the most required columns, or undefined when none names one. */
export function findHeader(
  rows: SheetRow[],
  columns: ColumnSet,
): Header | undefined {
  let bestHeader: Header | undefined;
  for (const row of rows.slice(0, MAX_HEADER_ROW_COUNT)) {
    const header = parseHeader(row, columns);
    if (
      listMissingColumns(header, columns).length <
      listMissingColumns(bestHeader, columns).length
    ) {
      bestHeader = header;
    }
  }
  return bestHeader;
}

const SPEED_UNIT_PATTERN =
  /^(|mpm|m\.p\.m\.?|(m|met(re|er)s?|米)(\/|per|每)(min\.?|minute|分钟?))$/;
// A distance in miles or yards could pass as kilometres or metres, so the value's range cannot refuse it.
const IMPERIAL_UNIT_PATTERN = /^mi$|mile|yard|yd|英里|码/;

function findHeaderCellError(
  cell: HeaderCell,
  header: Header,
): ImportError['code'] | undefined {
  if (header.cells.find(({column}) => column === cell.column) !== cell) {
    return 'duplicateColumn';
  }
  if (cell.column === 'speed' && !SPEED_UNIT_PATTERN.test(cell.unit)) {
    return 'unsupportedSpeedUnit';
  }
  if (cell.column === 'distance' && IMPERIAL_UNIT_PATTERN.test(cell.unit)) {
    return 'unsupportedDistanceUnit';
  }
  return undefined;
}

export function listHeaderErrors(
  header: Header,
  columns: ColumnSet,
): ImportError[] {
  const {lineNumber} = header;
  const errors = listMissingColumns(header, columns).map(
    (column): ImportError => ({
      lineNumber,
      column,
      code: 'missingColumn',
      value: '',
    }),
  );
  for (const cell of header.cells) {
    const code = findHeaderCellError(cell, header);
    if (code) {
      errors.push({lineNumber, column: cell.column, code, value: cell.text});
    }
  }
  return errors;
}
