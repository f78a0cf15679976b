import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { getDashboard } from '../services/dashboardService';

export function useDashboard() {
  return useQuery({
    queryKey: queryKeys.dashboard,
    queryFn: getDashboard,
    meta: { isRequiredOffline: true },
  });
}
