import {z} from 'zod';
import {attachmentCommands} from '../attachments/commands';
import {callbackCommands} from '../callbacks/commands';
import {categoryCommands} from '../categories/commands';
import {companyCommands} from '../company/commands';
import {customerCommands} from '../customers/commands';
import {dispatchCommands} from '../dispatch/commands';
import {mailCommands} from '../mail/commands';
import {planCommands} from '../plans/commands';
import {organisationCommands} from '../organisation/commands';
import {idSchema, instantSchema} from '../records/fields';
import {recurringCommands} from '../recurring/commands';
import {slaCommands} from '../sla/commands';
import {taskCommands} from '../tasks/commands';
import {portalCommands} from '../portal/commands';
import {ticketCommands} from '../tickets/commands';
import {triageCommands} from '../triage/commands';
import {workflowCommands} from '../workflow/commands';
import type {CommandDefinition} from './commandDefinition';
import {FailureError} from './failure';

export const MAX_BATCH_SIZE = 25;
export const MAX_COMMAND_AGE_DAYS = 90;

const commands = {
  ...attachmentCommands,
  ...callbackCommands,
  ...categoryCommands,
  ...companyCommands,
  ...customerCommands,
  ...dispatchCommands,
  ...mailCommands,
  ...planCommands,
  ...organisationCommands,
  ...slaCommands,
  ...recurringCommands,
  ...taskCommands,
  ...portalCommands,
  ...ticketCommands,
  ...triageCommands,
  ...workflowCommands,
};

export type CommandType = keyof typeof commands;

export type PayloadOf<Type extends CommandType> = z.output<
  (typeof commands)[Type]['payloadSchema']
>;

export const commandDefinitions: Record<CommandType, CommandDefinition> =
  commands;

export function isCommandType(type: string): type is CommandType {
  return Object.keys(commands).includes(type);
}

export function parseCommandPayload<Type extends CommandType>(
  type: Type,
  payload: unknown,
): PayloadOf<Type> {
  const result = commandDefinitions[type].payloadSchema.safeParse(payload);
  if (!result.success) {
    throw new FailureError({
      kind: 'invalidInput',
      fields: result.error.issues.map(({path}) => path.join('.')),
    });
  }
  return result.data as PayloadOf<Type>;
}

/** `type` and `payload` are validated per command, so that one bad command cannot block a batch. */
export const commandSchema = z.object({
  id: idSchema.max(64),
  type: z.string(),
  schemaVersion: z.number().int(),
  createdAt: instantSchema,
  payload: z.unknown(),
});
export type Command = z.infer<typeof commandSchema>;

export const commandBatchSchema = z.object({
  commands: z.array(commandSchema).max(MAX_BATCH_SIZE),
});
