import {
  buildQuery,
  customerQueries,
  getMailDomain,
  hasPermission,
  organisationQueries,
  type Contact,
  type Customer,
  type Ticket,
  type TicketReferences,
} from '@servitakt/domain';
import DataLoader from 'dataloader';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Firestore's limit for the values of an `in` or `array-contains-any` filter. */
const MAX_IN_VALUE_COUNT = 30;

/** Looks up what a tenant knows about mail addresses, once per address and transaction. */
export class SenderDirectory {
  private readonly contactsByAddress = new DataLoader<string, Contact[]>(
    async addresses => {
      const contacts = await this.records.listAll({
        ...buildQuery(customerQueries.contacts),
        filters: [{field: 'email', operator: 'in', value: addresses}],
      });
      return addresses.map(address =>
        contacts.filter(({email}) => email === address),
      );
    },
    {maxBatchSize: MAX_IN_VALUE_COUNT},
  );

  private readonly customerByDomain = new DataLoader<string, Customer | null>(
    async domains => {
      const customers = await this.records.listAll({
        ...buildQuery(customerQueries.customersByMailDomain),
        filters: [
          {
            field: 'mailDomains',
            operator: 'array-contains-any',
            value: domains,
          },
        ],
      });
      return domains.map(
        domain =>
          customers.find(({mailDomains}) => mailDomains.includes(domain)) ??
          null,
      );
    },
    {maxBatchSize: MAX_IN_VALUE_COUNT},
  );

  private staffAddresses: Promise<Set<string>> | undefined;

  constructor(private readonly records: RecordTransaction) {}

  /**
   * A contact outranks the mail domain, and an active contact an archived one.
   * Among several contacts, the domain's customer decides.
   */
  async findSender(
    address: string,
  ): Promise<Pick<TicketReferences, 'customer' | 'contact'>> {
    const [matches, domainCustomer] = await this.loadMatches(address);
    const activeMatches = matches.filter(({isArchived}) => !isArchived);
    const contacts = activeMatches.length > 0 ? activeMatches : matches;
    const contact =
      contacts.find(({customerId}) => customerId === domainCustomer?.id) ??
      contacts[0];
    if (!contact) return {customer: domainCustomer, contact: null};
    const {customerId, customerName, departmentId} = contact;
    return {
      customer: {id: customerId, name: customerName, departmentId},
      contact,
    };
  }

  /** Whether `address` is the ticket's requester or belongs to its customer. Staff never count. */
  async isCustomerAddress(address: string, ticket: Ticket): Promise<boolean> {
    if (await this.isStaff(address)) return false;
    if (address === ticket.requesterEmail && !ticket.hasFormerCustomer)
      return true;
    const [contacts, domainCustomer] = await this.loadMatches(address);
    return (
      domainCustomer?.id === ticket.customerId ||
      contacts.some(({customerId}) => customerId === ticket.customerId)
    );
  }

  async isStaff(address: string): Promise<boolean> {
    this.staffAddresses ??= this.readStaffAddresses();
    return (await this.staffAddresses).has(address);
  }

  private loadMatches(address: string): Promise<[Contact[], Customer | null]> {
    return Promise.all([
      this.contactsByAddress.load(address),
      this.customerByDomain.load(getMailDomain(address)),
    ]);
  }

  private async readStaffAddresses(): Promise<Set<string>> {
    const users = await this.records.listAll(
      buildQuery(organisationQueries.users, {
        equals: {active: true, customerId: null},
      }),
    );
    return new Set(
      users
        .filter(({role}) => hasPermission(role, 'workTickets'))
        .map(({email}) => email),
    );
  }
}
