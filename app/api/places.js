import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useItem } from './hooks';
import { LIMITS } from '../../core/limits';

const TYPING_PAUSE_MS = 150;

export function usePlaceSearch(typed) {
  const wanted = typed.trim().slice(0, LIMITS.searchLength);
  const [q, setQ] = useState(wanted);

  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const { data, isFetching, error, refetch } = useItem(
    '/places',
    { q, limit: 12 },
    { enabled: q !== '', staleTime: Infinity, placeholderData: keepPreviousData }
  );
  const items = wanted && q && data ? data.items : [];
  return { items, isFetching: isFetching || q !== wanted, error, refetch };
}
