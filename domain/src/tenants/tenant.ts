import {z} from 'zod';
import {paidPlanSchema, planSchema} from '../access/plans';
import {holidaySettingsSchema} from '../calendar/holidays';
import {companyDetailsSchema} from '../company/companyDetails';
import {
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';
import {slaPolicySchema} from '../sla/slaPolicy';

export const germanStateSchema = z.enum([
  'BW',
  'BY',
  'BE',
  'BB',
  'HB',
  'HH',
  'HE',
  'MV',
  'NI',
  'NW',
  'RP',
  'SL',
  'SN',
  'ST',
  'SH',
  'TH',
]);
export type GermanState = z.infer<typeof germanStateSchema>;

export const tenantSchema = recordSchema.extend({
  ...companyDetailsSchema.shape,
  ...holidaySettingsSchema.shape,
  schemaVersion: z.number().int(),
  name: nameSchema,
  /** Null until the company has named its state. */
  state: germanStateSchema.nullable(),
  language: languageSchema,
  parentTenantId: idSchema.nullable(),
  plan: planSchema,
  trialEndsAt: instantSchema,
  isReadOnly: z.boolean(),
  isTrialReminderSent: z.boolean(),
  /** The plan that an admin has asked for, until the operator applies one. */
  requestedPlan: paidPlanSchema.nullable(),
  billingMode: z.enum(['wholesale', 'direct']),
  /** The default for new tickets. Null means no SLA. */
  slaPolicy: slaPolicySchema.nullable(),
  /** Whether mail and portal tickets are dispatched, if the plan includes it. */
  dispatchesIncomingTickets: z.boolean(),
});
export type Tenant = z.infer<typeof tenantSchema>;
