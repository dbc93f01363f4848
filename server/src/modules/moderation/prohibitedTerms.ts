import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';

/** Makes letter case and full-width characters irrelevant to a match. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Throws a 422 problem for `field` when `text` contains a prohibited term. */
export async function assertPermittedText(
  database: Database,
  field: string,
  text: string,
): Promise<void> {
  const {rows} = await database.query<{term: string}>(
    'SELECT term FROM prohibited_terms WHERE strpos($1, term) > 0 LIMIT 1',
    [normalizeText(text)],
  );
  if (rows[0]) {
    throw createFieldError({
      field,
      code: 'prohibitedText',
      detail: `${field} contains the prohibited term ${rows[0].term}`,
    });
  }
}

export async function listProhibitedTerms(
  database: Database,
): Promise<string[]> {
  const {rows} = await database.query<{term: string}>(
    'SELECT term FROM prohibited_terms ORDER BY term',
  );
  return rows.map(row => row.term);
}

export async function insertProhibitedTerm(
  database: Database,
  term: string,
): Promise<void> {
  await database.query(
    'INSERT INTO prohibited_terms (term) VALUES ($1) ON CONFLICT DO NOTHING',
    [normalizeText(term)],
  );
}

/** Returns false when `term` was not prohibited. */
export async function deleteProhibitedTerm(
  database: Database,
  term: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'DELETE FROM prohibited_terms WHERE term = $1',
    [normalizeText(term)],
  );
  return rowCount === 1;
}
