import {
  buildQuery,
  customerQueries,
  isLikelySameContact,
  isLikelySameCustomer,
  listNameTokens,
  parseSearchText,
  type Contact,
  type ContactIdentity,
  type Customer,
  type CustomerIdentity,
} from '@servitakt/domain';
import {useDebouncedValue} from '@app/hooks/useDebouncedValue';
import {useStableValue} from '@app/hooks/useStableValue';
import {useRecords} from '@app/sync';
import {
  buildContactsQuery,
  buildCustomersQuery,
  buildMailDomainQuery,
} from '../queries';

function listOtherRecords<Row extends {id: string}>(
  rows: Row[],
  ownId: string,
): Row[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return [...rowsById.values()].filter(({id}) => id !== ownId);
}

function useCustomersWithToken(token: string | undefined): Customer[] {
  return useRecords(token ? buildCustomersQuery({}, token) : null).rows;
}

/** Returns the visible customers that resemble `input`, archived ones included. */
export function useCustomerDuplicates(
  input: CustomerIdentity,
  ownId: string,
): Customer[] {
  const identity = useDebouncedValue(useStableValue(input));
  const [firstNameToken, secondNameToken] = listNameTokens(identity.name);
  const mailDomain = identity.mailDomains.at(-1);
  const candidates = [
    ...useCustomersWithToken(firstNameToken),
    ...useCustomersWithToken(secondNameToken),
    ...useCustomersWithToken(parseSearchText(identity.vatId ?? '')[0]),
    ...useRecords(mailDomain ? buildMailDomainQuery(mailDomain) : null).rows,
  ];
  return listOtherRecords(candidates, ownId).filter(customer =>
    isLikelySameCustomer(identity, customer),
  );
}

/** Returns the customer's contacts that resemble `input`, and any visible contact with its mail address. */
export function useContactDuplicates(
  input: ContactIdentity,
  customerId: string,
  ownId: string,
): Contact[] {
  const identity = useDebouncedValue(useStableValue(input));
  const {email} = identity;
  const candidates = [
    ...useRecords(buildContactsQuery(customerId)).rows,
    ...useRecords(buildContactsQuery(customerId, true)).rows,
    ...useRecords(
      email ? buildQuery(customerQueries.contacts, {equals: {email}}) : null,
    ).rows,
  ];
  return listOtherRecords(candidates, ownId).filter(contact =>
    isLikelySameContact(identity, contact),
  );
}
