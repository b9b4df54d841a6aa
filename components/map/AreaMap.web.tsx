import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { AreaMapProps } from './mapProps';

// The outlines are most of a megabyte, so they load only when a map is shown.
const loadOutlineMap = (): Promise<typeof import('./outline/OutlineMap')> => import('./outline/OutlineMap');

export function AreaMap(props: AreaMapProps): ReactElement {
  const { data, isError } = useQuery({
    queryKey: ['outline map'],
    queryFn: loadOutlineMap,
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { persist: false },
  });
  if (data) return <data.OutlineMap {...props} />;
  return isError ? <Notice message="The map could not be loaded." className="m-3" /> : <Spinner />;
}
