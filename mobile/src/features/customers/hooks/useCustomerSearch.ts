import type {Customer} from '@servitakt/domain';
import {useSearch, type RecordList} from '@app/sync';
import {buildCustomersQuery, type CustomerFilter} from '../queries';

/** The `K-` of a displayed customer number is not part of the search tokens. */
const NUMBER_PREFIX_PATTERN = /^k-?(?=\d{4})/i;

export function useCustomerSearch(
  text: string,
  filter: CustomerFilter,
): RecordList<Customer> {
  return useSearch(text.replace(NUMBER_PREFIX_PATTERN, ''), token =>
    buildCustomersQuery(filter, token),
  );
}
