import {z} from 'zod';
import {
  allowBlank,
  DOMAIN_PATTERN,
  idSchema,
  nameSchema,
  NO_DEPARTMENT,
  phoneSchema,
  recordSchema,
  type CustomerScope,
  type Draft,
} from '../records/fields';
import {buildSearchTokens, foldText} from '../search/searchTokens';

/** Customer numbers start at 10001, inside the DATEV debtor range. */
export const CUSTOMER_NUMBER_OFFSET = 10_000;

/** Accepts `example.com`, `@example.com`, `name@example.com` and `https://www.example.com/path`. */
export const mailDomainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .transform(input =>
    getMailDomain(input.replace(/^(https?:\/\/)?(www\.)?|\/.*$/g, '')),
  )
  .pipe(z.string().regex(DOMAIN_PATTERN));

export const customerFieldsSchema = z.object({
  type: z.enum(['customer', 'supplier']),
  name: nameSchema,
  phone: allowBlank(phoneSchema),
  /** Mail from these domains belongs to the customer. */
  mailDomains: z.array(mailDomainSchema).max(20),
  departmentId: idSchema,
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export const customerSchema = recordSchema.extend({
  ...customerFieldsSchema.shape,
  /** Null while the creating command waits on the phone. */
  number: z.number().int().nullable(),
  sortName: z.string(),
  searchTokens: z.array(z.string()),
});
export type Customer = z.infer<typeof customerSchema>;

export function getMailDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1);
}

export function buildCustomer(
  fields: CustomerFields & Pick<Customer, 'id' | 'number'>,
): Draft<Customer> {
  return {
    ...fields,
    sortName: foldText(fields.name),
    searchTokens: buildSearchTokens([
      fields.number,
      fields.name,
      ...fields.mailDomains,
    ]),
  };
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
