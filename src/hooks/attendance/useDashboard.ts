import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { MINUTE_MS } from '@/domain/time/units';
import { loadDashboard } from '@/services/dashboard/loadDashboard';

export function useDashboard() {
  const services = useServices();
  return useScreenQuery({
    // A cached result would show the previous visit's figures as today's.
    gcTime: 0,
    queryFn: () => loadDashboard(services),
    queryKey: ['attendance', 'dashboard'],
    refetchInterval: MINUTE_MS,
  });
}
