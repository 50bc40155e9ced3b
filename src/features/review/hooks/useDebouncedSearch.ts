import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the text of a search input, its setter, and the text as it was when typing paused. */
export function useDebouncedSearch(): {
  text: string;
  setText: (text: string) => void;
  search: string | undefined;
} {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, search: search || undefined };
}
