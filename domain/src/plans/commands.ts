import {z} from 'zod';
import {paidPlanSchema} from '../access/plans';
import type {CommandDefinition} from '../commands/commandDefinition';

export const planCommands = {
  requestPlan: {
    payloadSchema: z.object({plan: paidPlanSchema}),
    permission: 'choosePlan',
    module: 'administration',
    isAllowedWhileReadOnly: true,
  },
} satisfies Record<string, CommandDefinition>;
