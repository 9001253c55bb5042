import {useSearchParams} from 'react-router';

/** Keeps a page's filters in its URL, so that a reload, the Back button and a shared link restore them. */
export function useUrlFilters<Filters extends Record<string, string>>() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams) as Partial<Filters>;

  /** An empty or null value removes its filter. */
  function updateFilters(changes: {[Name in keyof Filters]?: string | null}) {
    const nextParams = new URLSearchParams();
    for (const [name, value] of Object.entries({...filters, ...changes})) {
      if (value) {
        nextParams.set(name, value);
      }
    }
    setSearchParams(nextParams, {replace: true});
  }

  return {
    filters,
    updateFilters,
    hasFilters: searchParams.size > 0,
    clearFilters: () => setSearchParams({}, {replace: true}),
  };
}
