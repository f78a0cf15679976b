import { listTransactions } from '../services/walletService';
import { queryKeys } from './queryKeys';
import { useDashboard } from './useDashboard';
import { usePagedQuery } from './usePagedQuery';

/** Reads the dashboard's copy of the wallet, so that all screens show one balance. */
export function useWallet() {
  const dashboardQuery = useDashboard();
  return { ...dashboardQuery, data: dashboardQuery.data?.wallet };
}

export function useTransactionList() {
  return usePagedQuery({ queryKey: queryKeys.transactions, fetchPage: listTransactions });
}
