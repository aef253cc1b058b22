import type {
  CodeRequest,
  CodeRequestResult,
  CodeVerification,
  CodeVerificationResult,
  Command,
  CommandBatchResult,
  InvitationAnswer,
  InvitationAnswerResult,
  PasswordChange,
  PasswordChangeResult,
  ListPrices,
  MailboxAccess,
  MailboxTestResult,
} from '@servitakt/domain';
import {
  httpsCallable,
  httpsCallableFromURL,
  type Functions,
} from 'firebase/functions';
import {limitDuration} from './requestError';

interface Callables {
  answerInvitation: {input: InvitationAnswer; output: InvitationAnswerResult};
  changePassword: {input: PasswordChange; output: PasswordChangeResult};
  executeCommands: {input: {commands: Command[]}; output: CommandBatchResult};
  getListPrices: {input: null; output: ListPrices};
  requestSignInCode: {input: CodeRequest; output: CodeRequestResult};
  testMailbox: {input: MailboxAccess; output: MailboxTestResult};
  verifySignInCode: {input: CodeVerification; output: CodeVerificationResult};
}

export type CallFunction = <Name extends keyof Callables>(
  name: Name,
  input: Callables[Name]['input'],
  timeoutMs?: number,
) => Promise<Callables[Name]['output']>;

export function createFunctionCaller(
  functions: Functions,
  functionsUrl: string | undefined,
): CallFunction {
  return async <Name extends keyof Callables>(
    name: Name,
    input: Callables[Name]['input'],
    timeoutMs?: number,
  ) => {
    const callable = functionsUrl
      ? httpsCallableFromURL(functions, `${functionsUrl}/${name}`, {
          timeout: timeoutMs,
        })
      : httpsCallable(functions, name, {timeout: timeoutMs});
    const {data} = await limitDuration(callable(input), timeoutMs);
    return data as Callables[Name]['output'];
  };
}
