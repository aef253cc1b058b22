import {
  commandDefinitions,
  DAY_MS,
  FailureError,
  findAuthorizationFailure,
  getEntitlement,
  getReceiptId,
  isCommandType,
  MAX_COMMAND_AGE_DAYS,
  parseCommandPayload,
  SCHEMA_VERSION,
  type Command,
  type CommandType,
  type FieldConflict,
  type PayloadOf,
} from '@servitakt/domain';
import {assertSessionCurrent, type VerifiedSession} from '../auth/session';
import type {Dependencies} from '../dependencies';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {CommandContext} from './CommandContext';
import {commandHandlers} from './handlers';
import {prefetchRecords} from './prefetchRecords';

/** Longer than `MAX_COMMAND_AGE_DAYS`, so a replay finds its receipt or is too old to run. */
const RECEIPT_RETENTION_DAYS = MAX_COMMAND_AGE_DAYS + 30;

function runHandler<Type extends CommandType>(
  context: CommandContext,
  type: Type,
  payload: PayloadOf<Type>,
): Promise<void> {
  return commandHandlers[type](context, payload);
}

/** Runs one command in one transaction. Throws `FailureError` to reject it. */
export function runCommand(
  dependencies: Dependencies,
  session: VerifiedSession,
  command: Command,
): Promise<FieldConflict[]> {
  const {tenantId, userId} = session;
  const {type} = command;
  const receiptId = getReceiptId(userId, command.id);

  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: type},
    async records => {
      const [caller, tenant, receipt] = await Promise.all([
        records.find('users', userId),
        records.get('tenants', tenantId),
        records.find('commandReceipts', receiptId),
        prefetchRecords(records, command),
      ]);
      assertSessionCurrent(session, caller);
      if (receipt) return receipt.conflicts;

      if (!isCommandType(type) || command.schemaVersion !== SCHEMA_VERSION) {
        throw new FailureError({kind: 'unsupportedCommand'});
      }
      if (records.now - command.createdAt > MAX_COMMAND_AGE_DAYS * DAY_MS) {
        throw new FailureError({kind: 'commandExpired'});
      }
      const failure = findAuthorizationFailure(
        commandDefinitions[type],
        caller.role,
        getEntitlement(tenant, records.now),
      );
      if (failure) throw new FailureError(failure);

      records.actor = caller;
      const context = new CommandContext(
        records,
        caller,
        tenant,
        dependencies.secrets,
        dependencies.operator,
      );
      await runHandler(
        context,
        type,
        parseCommandPayload(type, command.payload),
      );
      records.create('commandReceipts', {
        id: receiptId,
        ownerId: userId,
        conflicts: context.conflicts,
        expiresAt: records.now + RECEIPT_RETENTION_DAYS * DAY_MS,
      });
      return context.conflicts;
    },
  );
}
