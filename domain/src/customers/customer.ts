import {z} from 'zod';
import {
  allowBlank,
  emailSchema,
  idSchema,
  nameSchema,
  NO_DEPARTMENT,
  phoneSchema,
  recordSchema,
  type CustomerScope,
  type Draft,
} from '../records/fields';
import {buildSearchTokens, foldText} from '../search/searchTokens';
import {mailDomainSchema} from './mailDomain';
import {siteSchema} from './site';

/** Allocated customer numbers start at 10001, inside the DATEV debtor range. */
export const CUSTOMER_NUMBER_OFFSET = 10_000;

/** The maximum length of each of a customer's lists: sites, phone numbers and mail domains. */
export const MAX_CUSTOMER_LIST_LENGTH = 20;

export const customerNumberSchema = z.number().int().min(1).max(999_999_999);

/** A German id has nine digits. Of other countries only the general form is checked. */
const customerVatIdSchema = z
  .string()
  .overwrite(vatId => vatId.replace(/[\s.-]/g, '').toUpperCase())
  .regex(/^(DE\d{9}|(?!DE)[A-Z]{2}(?=.*\d)[A-Z\d]{2,14})$/);

const labelledPhoneSchema = z.object({
  label: allowBlank(nameSchema),
  phone: phoneSchema,
});
export type LabelledPhone = z.infer<typeof labelledPhoneSchema>;

export const customerFieldsSchema = z.object({
  type: z.enum(['customer', 'supplier']),
  /** Null until the server has allocated the next free number. */
  number: customerNumberSchema.nullable(),
  name: nameSchema,
  vatId: allowBlank(customerVatIdSchema),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  additionalPhones: z.array(labelledPhoneSchema).max(MAX_CUSTOMER_LIST_LENGTH),
  /** Mail from these domains belongs to the customer. */
  mailDomains: z.array(mailDomainSchema).max(MAX_CUSTOMER_LIST_LENGTH),
  /** The first site is the main address. */
  sites: z.array(siteSchema).max(MAX_CUSTOMER_LIST_LENGTH),
  departmentId: idSchema,
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export const BLANK_CUSTOMER_FIELDS: CustomerFields = {
  type: 'customer',
  number: null,
  name: '',
  vatId: null,
  email: null,
  phone: null,
  additionalPhones: [],
  mailDomains: [],
  sites: [],
  departmentId: NO_DEPARTMENT,
};

export const customerSchema = recordSchema.extend({
  ...customerFieldsSchema.shape,
  // A stored domain stays valid when the free-mail list grows.
  mailDomains: z.array(z.string()),
  isArchived: z.boolean(),
  sortName: z.string(),
  searchTokens: z.array(z.string()),
});
export type Customer = z.infer<typeof customerSchema>;

export function deriveCustomerFields({
  number,
  name,
  vatId,
  mailDomains,
  sites,
}: CustomerFields): Pick<Customer, 'sortName' | 'searchTokens'> {
  return {
    sortName: foldText(name),
    searchTokens: buildSearchTokens([
      number,
      vatId,
      name,
      ...mailDomains,
      ...sites.map(({city}) => city),
    ]),
  };
}

export function buildCustomer(
  fields: CustomerFields & {id: string},
): Draft<Customer> {
  return {...fields, isArchived: false, ...deriveCustomerFields(fields)};
}

/** Returns the scope fields of a record that belongs to `customer`. */
export function getCustomerScope(
  customer: Pick<Customer, 'id' | 'departmentId'> | null,
): CustomerScope {
  return {
    customerId: customer?.id ?? null,
    departmentId: customer?.departmentId ?? NO_DEPARTMENT,
  };
}
