import {z} from 'zod';
import {customHolidaySchema, publicHolidaySchema} from '../calendar/holidays';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {tenantSchema} from '../tenants/tenant';
import {companyDetailsSchema} from './companyDetails';

/** The only fields of a tenant that `updateCompany` changes. */
export const companyFieldsSchema = tenantSchema
  .pick({name: true, state: true, language: true})
  .extend(companyDetailsSchema.shape);

const access = {permission: 'manageCompany', module: 'administration'} as const;

export const companyCommands = {
  updateCompany: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(companyFieldsSchema),
  },
  addCustomHoliday: {...access, payloadSchema: customHolidaySchema},
  removeCustomHoliday: {
    ...access,
    payloadSchema: customHolidaySchema.pick({day: true}),
  },
  setPublicHolidayObserved: {
    ...access,
    payloadSchema: z.object({
      holiday: publicHolidaySchema,
      isObserved: z.boolean(),
    }),
  },
} satisfies Record<string, CommandDefinition>;
