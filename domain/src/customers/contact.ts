import {z} from 'zod';
import {
  allowBlank,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  recordSchema,
  type Draft,
} from '../records/fields';
import {buildSearchTokens, foldText} from '../search/searchTokens';
import type {Customer} from './customer';
import type {Site} from './site';

export const contactFieldsSchema = z.object({
  name: nameSchema,
  jobTitle: allowBlank(nameSchema),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  mobilePhone: allowBlank(phoneSchema),
  /** One of the customer's sites: see `getContactSite`. */
  siteId: idSchema.nullable(),
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export const BLANK_CONTACT_FIELDS: ContactFields = {
  name: '',
  jobTitle: null,
  email: null,
  phone: null,
  mobilePhone: null,
  siteId: null,
};

export const contactSchema = recordSchema.extend({
  ...contactFieldsSchema.shape,
  customerId: idSchema,
  customerName: z.string(),
  departmentId: idSchema,
  isArchived: z.boolean(),
  sortName: z.string(),
  searchTokens: z.array(z.string()),
});
export type Contact = z.infer<typeof contactSchema>;

type CustomerReference = Pick<Customer, 'id' | 'name' | 'departmentId'>;

export function deriveContactFields(
  {name, email}: ContactFields,
  customer: CustomerReference,
): Omit<Draft<Contact>, keyof ContactFields | 'id' | 'isArchived'> {
  return {
    customerId: customer.id,
    customerName: customer.name,
    departmentId: customer.departmentId,
    sortName: foldText(name),
    searchTokens: buildSearchTokens([name, email, customer.name]),
  };
}

export function buildContact(
  fields: ContactFields & {id: string},
  customer: CustomerReference,
): Draft<Contact> {
  return {
    ...fields,
    isArchived: false,
    ...deriveContactFields(fields, customer),
  };
}

/** Returns the main address if `siteId` is null or its site has been removed. */
export function getContactSite(
  {sites}: Pick<Customer, 'sites'>,
  siteId: string | null,
): Site | undefined {
  return sites.find(({id}) => id === siteId) ?? sites[0];
}
