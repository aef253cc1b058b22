import {
  AuthenticationHandler,
  Client,
  GraphError,
  RetryHandler,
  RetryHandlerOptions,
  type Middleware,
} from '@microsoft/microsoft-graph-client';
import type {GraphConnection, MailboxError} from '@servitakt/domain';
import {z} from 'zod';
import type {Dependencies} from '../../dependencies';
import {MailboxAccessError} from '../../mail/MailboxAccessError';

const REQUEST_TIMEOUT_MS = 40_000;
/** A longer `Retry-After` ends the operation instead of keeping the function waiting. */
const MAX_RETRY_AFTER_SECONDS = 5;
const RETRY_DELAY_SECONDS = 1;
const MAX_RETRY_COUNT = 3;

const ERROR_BY_STATUS: Record<number, MailboxError> = {
  400: 'commandRefused',
  401: 'authenticationFailed',
  403: 'accessDenied',
  404: 'mailboxNotFound',
  413: 'messageTooLarge',
  429: 'throttled',
};

const tokenResponseSchema = z.object({access_token: z.string()});

export interface GraphAccount
  extends GraphConnection, Pick<Dependencies, 'fetchMicrosoft'> {
  clientSecret: string;
}

function getRetryAfterSeconds(headers: Headers | undefined): number {
  return Number(headers?.get('Retry-After')) || 0;
}

/** The OAuth 2.0 client credentials grant. */
export async function requestAccessToken({
  directoryId,
  clientId,
  clientSecret,
  fetchMicrosoft,
}: GraphAccount): Promise<string> {
  const response = await fetchMicrosoft(
    `https://login.microsoftonline.com/${directoryId}/oauth2/v2.0/token`,
    {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: clientId,
        client_secret: clientSecret,
        scope: 'https://graph.microsoft.com/.default',
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    },
  );
  if (response.ok)
    return tokenResponseSchema.parse(await response.json()).access_token;
  const isRefused = response.status === 400 || response.status === 401;
  throw new MailboxAccessError(
    isRefused ? 'authenticationFailed' : 'unreachable',
    `Token request answered status=${response.status}`,
  );
}

export function createGraphClient(
  accessToken: string,
  fetchMicrosoft: GraphAccount['fetchMicrosoft'],
): Client {
  const transport: Middleware = {
    execute: async context => {
      context.response = await fetchMicrosoft(context.request as string, {
        ...(context.options as RequestInit),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
    },
  };
  const retryOptions = new RetryHandlerOptions(
    RETRY_DELAY_SECONDS,
    MAX_RETRY_COUNT,
    // After a 503 or 504 a mail may have been sent, so only a throttled POST is repeated.
    (_delay, _attempt, _request, options, {status, headers}) =>
      (status === 429 || options?.method === 'GET') &&
      getRetryAfterSeconds(headers) <= MAX_RETRY_AFTER_SECONDS,
  );
  return Client.initWithMiddleware({
    middleware: [
      new AuthenticationHandler({
        getAccessToken: () => Promise.resolve(accessToken),
      }),
      new RetryHandler(retryOptions),
      transport,
    ],
  });
}

export function hasGraphStatus(error: unknown, status: number): boolean {
  return error instanceof GraphError && error.statusCode === status;
}

/** Whether Graph no longer knows the delta token. The codes vary in their casing. */
export function isSyncStateLost(error: unknown): boolean {
  return (
    hasGraphStatus(error, 410) ||
    (error instanceof GraphError &&
      /syncState|resyncRequired/i.test(error.code ?? ''))
  );
}

export function convertGraphError(error: unknown): MailboxAccessError {
  if (error instanceof MailboxAccessError) return error;
  if (!(error instanceof GraphError))
    return new MailboxAccessError('unreachable', error);
  return new MailboxAccessError(
    ERROR_BY_STATUS[error.statusCode] ?? 'unreachable',
    error,
    getRetryAfterSeconds(error.headers) * 1000,
  );
}
