import {
  FailureError,
  type Command,
  type CommandBatchResult,
  type CommandResult,
  type Failure,
} from '@servitakt/domain';
import {GrpcStatus} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type {VerifiedSession} from '../auth/session';
import type {Dependencies} from '../dependencies';
import {hasGrpcStatus, isTransientError} from '../records/firestoreErrors';
import {runCommand} from './runCommand';

function convertToFailure(error: unknown, {id, type}: Command): Failure {
  if (error instanceof FailureError) return error.failure;
  if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS))
    return {kind: 'alreadyExists'};
  logger.error(
    `Command id=${id} type=${type} threw an unexpected error`,
    error,
  );
  return {kind: 'internal'};
}

/** Runs `commands` in order. A rejection affects only its command; a transient error ends the batch. */
export async function executeCommands(
  dependencies: Dependencies,
  session: VerifiedSession,
  {commands}: {commands: Command[]},
): Promise<CommandBatchResult> {
  const results: CommandResult[] = [];
  for (const command of commands) {
    try {
      const conflicts = await runCommand(dependencies, session, command);
      results.push({commandId: command.id, isAccepted: true, conflicts});
    } catch (error) {
      if (error instanceof HttpsError) {
        // The session was revoked. The earlier results must still reach the phone.
        if (results.length === 0) throw error;
        break;
      }
      if (isTransientError(error)) {
        logger.warn(
          `Command id=${command.id} type=${command.type} failed transiently`,
          error,
        );
        break;
      }
      results.push({
        commandId: command.id,
        isAccepted: false,
        failure: convertToFailure(error, command),
      });
    }
  }
  return {results};
}
