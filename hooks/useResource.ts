import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

type ResourceOptions<T> = Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'>;

/** Shows the last answer at once, and loads it anew whenever its screen comes into view. */
export function useResource<T>(
  queryKey: QueryKey,
  load: () => Promise<T>,
  options?: ResourceOptions<T>,
): UseQueryResult<T> {
  return useQuery({
    queryKey,
    queryFn: load,
    subscribed: useIsFocused(),
    ...options,
  });
}
