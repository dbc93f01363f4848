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
