import {
  codeRequestSchema,
  codeVerificationSchema,
  commandBatchSchema,
} from '@servitakt/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type {z} from 'zod';
import {getPasswordSession, getVerifiedSession} from './auth/session';
import {requestSignInCode, verifySignInCode} from './auth/signIn';
import {executeCommands} from './commands/executeCommands';
import type {Dependencies} from './dependencies';

const REGION = 'europe-west3';

interface FunctionsSetup {
  secrets: CallableOptions['secrets'];
  /** Called on the first request, because secrets are unavailable while the module loads. */
  createDependencies: () => Dependencies;
}

type CallableName =
  'executeCommands' | 'requestSignInCode' | 'verifySignInCode';

export function createFunctions({
  secrets,
  createDependencies,
}: FunctionsSetup): Record<CallableName, CallableFunction<unknown, unknown>> {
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
    executeCommands: createCallable(
      getVerifiedSession,
      commandBatchSchema,
      executeCommands,
    ),
    requestSignInCode: createCallable(
      getPasswordSession,
      codeRequestSchema,
      requestSignInCode,
    ),
    verifySignInCode: createCallable(
      getPasswordSession,
      codeVerificationSchema,
      verifySignInCode,
    ),
  };
}
