import {
  codeRequestSchema,
  codeVerificationSchema,
  commandBatchSchema,
  invitationAnswerSchema,
  passwordChangeSchema,
  mailboxAccessSchema,
} from '@servitakt/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type {CloudFunction} from 'firebase-functions';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {z} from 'zod';
import {answerInvitation} from './auth/answerInvitation';
import {changePassword} from './auth/changePassword';
import {getPasswordSession, getVerifiedSession} from './auth/session';
import {requestSignInCode, verifySignInCode} from './auth/signIn';
import {executeCommands} from './commands/executeCommands';
import type {Dependencies} from './dependencies';
import {advanceLongJob} from './jobs/longJobs';
import {scheduledJobs} from './jobs/scheduledJobs';
import {testMailbox} from './mail/testMailbox';
import {deliverMail} from './outbox/outbox';
import {deliverTicketMails} from './outbox/ticketMails';
import {decodeRecord} from './records/firestoreQuery';

const REGION = 'europe-west3';

interface FunctionsSetup {
  secrets: CallableOptions['secrets'];
  /** Called on the first request, because secrets are unavailable while the module loads. */
  createDependencies: () => Dependencies;
}

type CallableName =
  | 'getListPrices'
  | 'answerInvitation'
  | 'changePassword'
  | 'executeCommands'
  | 'requestSignInCode'
  | 'testMailbox'
  | 'verifySignInCode';

type Functions = Record<CallableName, CallableFunction<unknown, unknown>> & {
  /** A function group: each member deploys as `jobs-<name>`. */
  jobs: Record<string, ScheduleFunction>;
  triggers: Record<
    'advanceLongJob' | 'deliverMail' | 'deliverTicketMails',
    CloudFunction<never>
  >;
};

export function createFunctions({
  secrets,
  createDependencies,
}: FunctionsSetup): Functions {
  const options = {region: REGION, secrets};
  let cachedDependencies: Dependencies | undefined;
  const getDependencies = (): Dependencies =>
    (cachedDependencies ??= createDependencies());

  function createCallable<Session, Input>(
    getSession: (request: CallableRequest<unknown>, now: number) => Session,
    inputSchema: z.ZodType<Input>,
    handleRequest: (
      dependencies: Dependencies,
      session: Session,
      input: Input,
    ) => Promise<unknown>,
  ): CallableFunction<unknown, unknown> {
    return onCall(options, (request: CallableRequest<unknown>) => {
      const dependencies = getDependencies();
      const session = getSession(request, dependencies.getNow());
      const input = inputSchema.safeParse(request.data);
      if (!input.success)
        throw new HttpsError('invalid-argument', input.error.message);
      return handleRequest(dependencies, session, input.data);
    });
  }

  return {
    answerInvitation: createCallable(
      getPasswordSession,
      invitationAnswerSchema,
      answerInvitation,
    ),
    changePassword: createCallable(
      getVerifiedSession,
      passwordChangeSchema,
      changePassword,
    ),
    executeCommands: createCallable(
      getVerifiedSession,
      commandBatchSchema,
      executeCommands,
    ),
    getListPrices: createCallable(getVerifiedSession, z.null(), ({operator}) =>
      Promise.resolve(operator.listPrices),
    ),
    requestSignInCode: createCallable(
      getPasswordSession,
      codeRequestSchema,
      requestSignInCode,
    ),
    testMailbox: createCallable(
      getVerifiedSession,
      mailboxAccessSchema,
      testMailbox,
    ),
    verifySignInCode: createCallable(
      getPasswordSession,
      codeVerificationSchema,
      verifySignInCode,
    ),
    triggers: {
      advanceLongJob: onDocumentWritten(
        {
          ...options,
          document: 'tenants/{tenantId}/longJobs/{jobId}',
          retry: true,
        },
        async ({data}) => {
          if (data?.after.exists)
            await advanceLongJob(
              getDependencies(),
              decodeRecord<'longJobs'>(data.after),
            );
        },
      ),
      deliverTicketMails: onDocumentCreated(
        {...options, document: 'outboxTicketMails/{mailId}', memory: '1GiB'},
        async ({data}) => {
          if (data)
            await deliverTicketMails(
              getDependencies(),
              decodeRecord<'outboxTicketMails'>(data),
            );
        },
      ),
      deliverMail: onDocumentCreated(
        {...options, document: 'outboxMails/{mailId}'},
        async ({data}) => {
          if (data)
            await deliverMail(
              getDependencies(),
              decodeRecord<'outboxMails'>(data),
            );
        },
      ),
    },
    jobs: Object.fromEntries(
      Object.entries(scheduledJobs).map(([name, job]) => [
        name,
        onSchedule(
          {...options, timeZone: 'Europe/Berlin', ...job.options},
          () => job.run(getDependencies()),
        ),
      ]),
    ),
  };
}
