import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices, type Offer } from '@/lib/services';

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  // Prices depend on the store account, so each opening of the Paywall asks again.
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), gcTime: 0 });
}
