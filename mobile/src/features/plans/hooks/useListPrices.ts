import type {ListPrices} from '@servitakt/domain';
import {useQuery} from '@tanstack/react-query';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useIsOnline} from '@app/sync';

interface PriceState {
  prices: ListPrices | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export function useListPrices(): PriceState {
  const {backend} = useDependencies();
  const {data, isError, refetch} = useQuery({
    queryKey: ['listPrices'],
    queryFn: () => backend.callFunction('getListPrices', null),
    enabled: useIsOnline(),
  });
  return {
    prices: data,
    hasFailed: isError && !data,
    retry: () => void refetch(),
  };
}
