import { useQuery } from '@tanstack/react-query';
import { fetchFromApi } from '../services/api';
import useIsOffline from './useIsOffline';

/** A shared collection. It is always fetched afresh, as its link may have been revoked. */
export default function useShared(token) {
  const result = useQuery({
    queryKey: ['shared', token],
    queryFn: () => fetchFromApi(`/shared/${encodeURIComponent(token)}`),
    staleTime: 0,
    gcTime: 0,
  });
  const isRevoked = result.error?.status === 404;
  const isOffline = useIsOffline(result);
  return {
    shared: isRevoked ? null : result.data,
    isRevoked,
    hasFailed: isOffline || result.isError,
    refresh: result.refetch,
  };
}
