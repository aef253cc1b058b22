import {
  buildQuery,
  customerQueries,
  type CustomerFields,
} from '@servitakt/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDebouncedValue} from '@app/hooks/useDebouncedValue';
import {useRecords} from '@app/sync';
import {
  customerFormSchema,
  type CustomerFormState,
} from '../customerFormSchema';
import {buildMailDomainQuery} from '../queries';

/**
 * Returns a check that puts an error on a number or last mail domain that another
 * visible customer has, so that the user can correct it before the form closes.
 * The server checks all domains and all customers.
 */
export function useUniquenessCheck(
  {control, setError}: CustomerFormState,
  ownId: string,
): (fields: CustomerFields) => boolean {
  const {t} = useTranslation();
  const {shape} = customerFormSchema;
  const [numberText, domainRows] = useWatch({
    control,
    name: ['number', 'mailDomains'],
  });
  const number = useDebouncedValue(shape.number.safeParse(numberText).data);
  const mailDomain = useDebouncedValue(
    shape.mailDomains.safeParse(domainRows.slice(-1)).data?.[0],
  );
  const otherCustomers = [
    ...useRecords(
      number
        ? buildQuery(customerQueries.customersByNumber, {equals: {number}})
        : null,
    ).rows,
    ...useRecords(mailDomain ? buildMailDomainQuery(mailDomain) : null).rows,
  ].filter(({id}) => id !== ownId);

  return fields => {
    const numberOwner = otherCustomers.find(
      customer => fields.number !== null && customer.number === fields.number,
    );
    const domainOwner = otherCustomers.find(({mailDomains}) =>
      mailDomains.some(domain => fields.mailDomains.includes(domain)),
    );
    const owner = numberOwner ?? domainOwner;
    if (!owner) return true;
    setError(
      numberOwner
        ? 'number'
        : `mailDomains.${domainRows.length - 1}.mailDomain`,
      {message: t('customers.valueInUse', {name: owner.name})},
      {shouldFocus: true},
    );
    return false;
  };
}
