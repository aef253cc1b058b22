import type {PaidPlan} from '../access/plans';

/** Net euro cents per staff user and month. */
export type ListPrices = Record<PaidPlan, number>;

export const DEFAULT_LIST_PRICES: ListPrices = {
  essential: 1900,
  pro: 3900,
  premium: 5900,
};
