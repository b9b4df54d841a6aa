import type { ReactElement, ReactNode } from 'react';
import { isRefusal, messageOf } from '@/api/apiError';
import { useOffline } from '@/stores/offline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/** What `useResource` and `usePagedList` both give. */
export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

function Unloaded({ query }: { query: Loadable<unknown> }): ReactElement {
  const offline = useOffline();
  if (offline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not saved on this device"
        message="This will load once the connection is back."
      />
    );
  }
  if (!query.error || query.isFetching) return <Spinner />;
  if (isWithdrawn(query.error))
    return <EmptyState icon="help-circle-outline" title="Not available" message={messageOf(query.error)} />;
  return (
    <EmptyState icon="alert-circle-outline" title="Could not load this" message={messageOf(query.error)}>
      <Button label="Try again" variant="secondary" onPress={query.refetch} />
    </EmptyState>
  );
}

// A 401 leads to sign-in and back, so what is on screen is kept for it.
function isWithdrawn(error: Error | null): boolean {
  return isRefusal(error) && error.status !== 401;
}

interface LoaderProps<T> {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** A spinner, then the data, or why there is none, with a retry where that could help. Stale data says so. */
export function Loader<T>({ query, children }: LoaderProps<T>): ReactElement {
  const offline = useOffline();
  if (query.data === undefined || isWithdrawn(query.error)) return <Unloaded query={query} />;
  return (
    <>
      {query.error && !offline && (
        <Notice tone="caution" message={`This may be out of date. ${messageOf(query.error)}`} className="m-3">
          <Button
            compact
            label="Try again"
            variant="outline"
            busy={query.isFetching}
            onPress={query.refetch}
          />
        </Notice>
      )}
      {children(query.data)}
    </>
  );
}
