import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Loader } from './Loader';

/** For a form's starting values, which must not be older than the last save: it waits for a fresh answer. */
export function FreshLoader<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactElement {
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && query.isSuccess && query.isFetchedAfterMount) setIsFresh(true);
  return <Loader query={{ ...query, data: isFresh ? query.data : undefined }}>{children}</Loader>;
}
