import {useCallback, useState} from 'react';
import type {ResultEntry} from '../../services/api/generated';
import {isResultEntry, type ResultItem} from './resultItems';

interface ResultSheet {
  isOpen: boolean;
  /** Stays set while the sheet closes. */
  entry: ResultEntry | undefined;
  openSheet: (entry: ResultEntry) => void;
  closeSheet: () => void;
}

/** Tracks the pressed result. Its rank and speed follow `items` while the sheet is open. */
export function useResultSheet(items: ResultItem[]): ResultSheet {
  const [isOpen, setIsOpen] = useState(false);
  const [pressedEntry, setPressedEntry] = useState<ResultEntry>();
  const openSheet = useCallback((entry: ResultEntry) => {
    setPressedEntry(entry);
    setIsOpen(true);
  }, []);
  return {
    isOpen,
    entry:
      pressedEntry &&
      (items.filter(isResultEntry).find(({id}) => id === pressedEntry.id) ??
        pressedEntry),
    openSheet,
    closeSheet: () => setIsOpen(false),
  };
}
