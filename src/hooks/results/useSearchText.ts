import {useState} from 'react';
import {useDebounce} from 'use-debounce';

const SEARCH_DELAY_MS = 300;

/** `searchText` is the field's value; `search` is its trimmed value after typing has paused. */
export function useSearchText(initialText = ''): {
  searchText: string;
  setSearchText: (text: string) => void;
  search: string;
} {
  const [searchText, setSearchText] = useState(initialText);
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  return {
    searchText,
    setSearchText,
    search: searchText === '' ? '' : debouncedText,
  };
}
