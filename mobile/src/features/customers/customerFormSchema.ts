import {
  allowBlank,
  customerFieldsSchema,
  customerNumberSchema,
  mailDomainSchema,
  type CustomerFields,
} from '@servitakt/domain';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

/** The customer's fields as they are typed: the number is text, and each domain is a row that may be blank. */
export const customerFormSchema = customerFieldsSchema.extend({
  number: allowBlank(
    z
      .string()
      .trim()
      .regex(/^\d+$/)
      .transform(Number)
      .pipe(customerNumberSchema),
  ),
  mailDomains: z
    .array(z.object({mailDomain: allowBlank(mailDomainSchema)}))
    .transform(rows => [
      ...new Set(rows.flatMap(({mailDomain}) => mailDomain ?? [])),
    ]),
});

type CustomerFormValues = z.input<typeof customerFormSchema>;
export type CustomerFormState = UseFormReturn<
  CustomerFormValues,
  unknown,
  CustomerFields
>;
export type CustomerFormControl = CustomerFormState['control'];

export function buildCustomerFormValues(
  fields: CustomerFields,
): CustomerFormValues {
  const mailDomains = fields.mailDomains.length > 0 ? fields.mailDomains : [''];
  return {
    ...fields,
    number: fields.number === null ? '' : String(fields.number),
    mailDomains: mailDomains.map(mailDomain => ({mailDomain})),
  };
}
