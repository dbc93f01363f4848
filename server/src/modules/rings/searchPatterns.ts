import {createSubstringPattern} from '../../database/likePattern.js';
import {getRingKeyFragment} from './ringNumber.js';

interface SearchPatterns {
  /** For `ring_key LIKE`; null when the search cannot be part of a ring. */
  ringPattern: string | null;
  /** For `owner_name ILIKE`; null when there is no search. */
  ownerPattern: string | null;
}

export function createSearchPatterns(search = ''): SearchPatterns {
  const ringKeyFragment = getRingKeyFragment(search);
  return {
    ringPattern: ringKeyFragment
      ? createSubstringPattern(ringKeyFragment)
      : null,
    ownerPattern: search ? createSubstringPattern(search) : null,
  };
}

/**
 * Returns the SQL condition that the search indexes of result_entries and race_entries serve.
 * The arguments are the placeholders of the two patterns, such as $3.
 */
export function createSearchCondition(
  ringPlaceholder: string,
  ownerPlaceholder: string,
): string {
  return `(${ownerPlaceholder}::text IS NULL
    OR separate_han_characters(ring_key) LIKE separate_han_characters(${ringPlaceholder})
    OR expand_owner_name(owner_name) ILIKE expand_owner_name(${ownerPlaceholder}))`;
}
