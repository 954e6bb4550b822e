import { useQuery } from '@tanstack/react-query';
import { createApi } from '@/lib/api';
import { useSession } from '@/lib/session/state';
import { useServices } from './use-practice';

/** What the operator has set up: fresh from the server, or as the device last heard it. */
export function useAbout() {
  const { apiUrl } = useServices();
  const kept = useSession(({ practice }) => practice?.about) ?? undefined;
  const {
    data = kept,
    error,
    refetch,
  } = useQuery({
    queryKey: ['about'],
    queryFn: () => createApi({ url: apiUrl }).about(),
    enabled: !kept,
  });
  return { data, error: data ? null : error, refetch };
}
