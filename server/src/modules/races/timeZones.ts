import lookUpTimeZone from '@photostructure/tz-lookup';
import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';
import type {Language} from '../../http/schemas.js';

// Excludes offsets and abbreviations, which Node and PostgreSQL interpret differently.
const IANA_NAME_PATTERN = /^(UTC|[A-Z][A-Za-z]+(\/[\w+-]+)+)$/;

/** Returns true for an IANA name that Node's time zone data contains. */
export function isTimeZoneName(name: string): boolean {
  if (!IANA_NAME_PATTERN.test(name)) {
    return false;
  }
  try {
    new Intl.DateTimeFormat('en', {timeZone: name});
    return true;
  } catch {
    return false;
  }
}

/** Races in Xinjiang are timed in Beijing time, as in the rest of mainland China. */
export function getDefaultTimeZone(lat: number, lng: number): string {
  const timeZone = lookUpTimeZone(lat, lng);
  return timeZone === 'Asia/Urumqi' ? 'Asia/Shanghai' : timeZone;
}

/** PostgreSQL has its own time zone data, which can be older than Node's. */
export async function assertDatabaseTimeZone(
  database: Database,
  timeZone: string,
): Promise<void> {
  const {rowCount} = await database.query(
    'SELECT 1 FROM pg_timezone_names WHERE name = $1',
    [timeZone],
  );
  if (rowCount === 0) {
    throw createFieldError({
      field: 'timeZone',
      code: 'invalidTimeZone',
      detail: `timeZone must be listed in pg_timezone_names, received ${timeZone}`,
    });
  }
}

function getDisplayName(timeZone: string, language: Language): string {
  const parts = new Intl.DateTimeFormat(language, {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

interface NamedTimeZone {
  name: string;
  displayName: string;
}

// Building a list creates hundreds of Intl formatters, which blocks the event loop.
const timeZonesByLanguage = new Map<Language, NamedTimeZone[]>();

/** Lists the geographic zones that both Node and PostgreSQL know. */
export async function listTimeZones(
  database: Database,
  language: Language,
): Promise<NamedTimeZone[]> {
  const cachedTimeZones = timeZonesByLanguage.get(language);
  if (cachedTimeZones) {
    return cachedTimeZones;
  }
  const {rows} = await database.query<{name: string}>(
    `SELECT name FROM pg_timezone_names
     WHERE name ~ '^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
     ORDER BY name`,
  );
  const timeZones = rows
    .filter(({name}) => isTimeZoneName(name))
    .map(({name}) => ({name, displayName: getDisplayName(name, language)}));
  timeZonesByLanguage.set(language, timeZones);
  return timeZones;
}
