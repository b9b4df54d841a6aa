import type { Area, Coverage } from '@goodround/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { measureCoverage } from '@/api/discovery';

const SETTLE_MS = 150;

/** The coverage of unsaved circles, asked for once they have stood still for a moment. */
export function useCoverage(areas: Area[]): Coverage | undefined {
  const latest = JSON.stringify(areas);
  const [settled, setSettled] = useState(latest);
  useEffect(() => {
    const timer = setTimeout(setSettled, SETTLE_MS, latest);
    return () => clearTimeout(timer);
  }, [latest]);

  const { data } = useQuery({
    queryKey: ['coverage', settled],
    queryFn: ({ signal }) => measureCoverage(JSON.parse(settled) as Area[], signal),
    enabled: settled !== '[]',
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });
  return areas.length > 0 ? data : undefined;
}
