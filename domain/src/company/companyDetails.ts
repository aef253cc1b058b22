import {z} from 'zod';
import {
  allowBlank,
  emailSchema,
  nameSchema,
  phoneSchema,
} from '../records/fields';

const germanVatIdSchema = z
  .string()
  .overwrite(vatId => vatId.replace(/[\s.-]/g, '').toUpperCase())
  .regex(/^DE\d{9}$/);

/** 10 or 11 digits in a state's format, or 13 in the federal format. */
const taxNumberSchema = z
  .string()
  .trim()
  .max(30)
  .regex(/^(\d[ /-]*){10,13}$/);

/** The optional master data of a tenant, for letterheads and invoices. */
export const companyDetailsSchema = z.object({
  street: allowBlank(nameSchema),
  postalCode: allowBlank(
    z
      .string()
      .trim()
      .regex(/^\d{5}$/),
  ),
  city: allowBlank(nameSchema),
  vatId: allowBlank(germanVatIdSchema),
  taxNumber: allowBlank(taxNumberSchema),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
});

export const EMPTY_COMPANY_DETAILS: z.infer<typeof companyDetailsSchema> = {
  street: null,
  postalCode: null,
  city: null,
  vatId: null,
  taxNumber: null,
  email: null,
  phone: null,
};
