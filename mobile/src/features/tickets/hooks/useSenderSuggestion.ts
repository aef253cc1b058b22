import {
  buildQuery,
  customerQueries,
  getMailDomain,
  mailDomainSchema,
  type Contact,
} from '@servitakt/domain';
import {
  buildMailDomainQuery,
  buildNameSuggestionQuery,
} from '@app/features/customers';
import {useRecords} from '@app/sync';
import {buildThreadQuery} from '../queries';

interface SenderSuggestion {
  /** The display name from the sender's mail, or else the address. */
  name: string;
  /** Null for a free-mail provider. */
  mailDomain: string | null;
  /** The contacts that have the address already. */
  contacts: Contact[];
  /** The likely customer: by contact, by mail domain, or by a name that resembles the domain. */
  customerId: string | null;
}

export function useSenderSuggestion(
  ticketId: string,
  email: string,
): SenderSuggestion {
  const mailDomain =
    mailDomainSchema.safeParse(getMailDomain(email)).data ?? null;
  const mail = useRecords(buildThreadQuery(ticketId)).rows.find(
    entry => entry.kind === 'mail' && entry.from === email,
  );
  const contacts = useRecords(
    buildQuery(customerQueries.contacts, {equals: {email, isArchived: false}}),
  ).rows;
  const [domainCustomer] = useRecords(
    mailDomain ? buildMailDomainQuery(mailDomain) : null,
  ).rows;
  const [namedCustomer] = useRecords(
    mailDomain ? buildNameSuggestionQuery(mailDomain) : null,
  ).rows;
  return {
    name: mail?.authorName ?? email,
    mailDomain,
    contacts,
    customerId:
      contacts[0]?.customerId ?? (domainCustomer ?? namedCustomer)?.id ?? null,
  };
}
