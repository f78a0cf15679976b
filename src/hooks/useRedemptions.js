import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createRedemption,
  getRedemption,
  getRedemptionAllowance,
  listRedemptions,
} from '../services/redemptionService';
import { invalidateResources, queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useRedemptionList() {
  return usePagedQuery({ queryKey: queryKeys.redemptionList, fetchPage: listRedemptions });
}

export function useRedemption(redemptionId) {
  return useQuery({
    queryKey: queryKeys.redemption(redemptionId),
    queryFn: () => getRedemption(redemptionId),
  });
}

export function useRedemptionAllowance() {
  return useQuery({
    queryKey: queryKeys.redemptionAllowance,
    queryFn: getRedemptionAllowance,
    // Yesterday's allowance must not block today's redemption, so none is kept.
    gcTime: 0,
    meta: { isTemporary: true },
  });
}

export function useCreateRedemption(idempotencyKey) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (redemption) => createRedemption(redemption, idempotencyKey),
    onSuccess: (redemption) => {
      queryClient.setQueryData(queryKeys.redemption(redemption.id), redemption);
      invalidateResources(queryClient, ['redemptions', 'wallet']);
    },
    // A conflict means that the balance or the allowance on screen is outdated.
    onError: (error) => {
      if (error.status === 409) invalidateResources(queryClient, ['redemptions', 'wallet']);
    },
  });
}
