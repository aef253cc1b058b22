import type {Customer} from '@servitakt/domain';
import type {TFunction} from 'i18next';

/** The line below a customer's name. */
export function describeCustomer(
  t: TFunction,
  {number, type, sites, mailDomains}: Customer,
): string {
  return [
    number === null ? t('common.noNumber') : `K-${number}`,
    type === 'supplier' && t('customers.types.supplier'),
    sites[0]?.city ?? mailDomains[0],
  ]
    .filter(Boolean)
    .join(' · ');
}
