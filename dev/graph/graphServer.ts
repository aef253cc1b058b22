import {once} from 'node:events';
import express, {Router, type Request, type Response} from 'express';
import {LOOPBACK_HOST} from '../environment/ports';
import {captureMail, type CapturedMail} from '../mail/smtpServer';
import {GRAPH_CLIENT_SECRET} from './graphAccount';
import {GraphInbox, type SyncState} from './GraphInbox';

const ACCESS_TOKEN = 'development-graph-access-token';
const DEFAULT_PAGE_SIZE = 10;
/** Graph may return fewer messages than `odata.maxpagesize`. */
const MAX_PAGE_SIZE = 25;

type InboxGetter = (request: Request) => GraphInbox;

function sendError(response: Response, status: number, code: string): void {
  response.status(status).json({error: {code, message: code}});
}

function readSyncState({query}: Request, inbox: GraphInbox): SyncState {
  const {
    $skiptoken,
    $deltatoken,
    $filter = '',
  } = query as Record<string, string | undefined>;
  const token = $skiptoken ?? $deltatoken;
  if (token)
    return JSON.parse(Buffer.from(token, 'base64url').toString()) as SyncState;
  const receivedFrom = /^receivedDateTime ge (\S+)$/.exec($filter)?.[1] ?? '';
  return {
    generation: inbox.generation,
    fromIndex: 0,
    skipCount: 0,
    receivedFrom,
  };
}

function sendDeltaPage(
  request: Request,
  response: Response,
  inbox: GraphInbox,
): void {
  const state = readSyncState(request, inbox);
  if (state.generation !== inbox.generation) {
    sendError(response, 410, 'SyncStateNotFound');
    return;
  }
  const preferredSize = /odata\.maxpagesize=(\d+)/.exec(
    request.get('Prefer') ?? '',
  )?.[1];
  const {value, nextState, isLastPage} = inbox.readPage(
    state,
    Math.min(Number(preferredSize ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE),
  );
  const url = `https://graph.microsoft.com${request.baseUrl}${request.path}`;
  const token = Buffer.from(JSON.stringify(nextState)).toString('base64url');
  response.json(
    isLastPage
      ? {value, '@odata.deltaLink': `${url}?$deltatoken=${token}`}
      : {value, '@odata.nextLink': `${url}?$skiptoken=${token}`},
  );
}

/** An address that starts with `forbidden` lacks the permissions, and one that starts with `unknown` does not exist. */
function createMailRoutes(
  getInbox: InboxGetter,
  capturedMails: CapturedMail[],
): Router {
  return Router({mergeParams: true})
    .use((request, response, next) => {
      const address = String(request.params.address);
      const inbox = getInbox(request);
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`)
        sendError(response, 401, 'InvalidAuthenticationToken');
      else if (address.startsWith('forbidden'))
        sendError(response, 403, 'ErrorAccessDenied');
      else if (address.startsWith('unknown'))
        sendError(response, 404, 'ErrorInvalidUser');
      else if (inbox.retryAfterSeconds === null) next();
      else {
        sendError(
          response.set('Retry-After', String(inbox.retryAfterSeconds)),
          429,
          'ApplicationThrottled',
        );
        inbox.retryAfterSeconds = null;
      }
    })
    .get('/mailFolders/inbox', (_request, response) => {
      response.json({id: 'inbox', displayName: 'Inbox'});
    })
    .get('/mailFolders/inbox/messages/delta', (request, response) =>
      sendDeltaPage(request, response, getInbox(request)),
    )
    .get('/messages/:id/$value', (request, response) => {
      const source = getInbox(request).sourceById.get(request.params.id);
      if (source) response.type('text/plain').send(source);
      else sendError(response, 404, 'ErrorItemNotFound');
    })
    .post(
      '/sendMail',
      express.text({limit: '4mb'}),
      async (request, response) => {
        const body: unknown = request.body;
        if (typeof body !== 'string' || !/^[\w+/=]+$/.test(body)) {
          sendError(response, 400, 'ErrorMimeContentInvalidBase64String');
          return;
        }
        capturedMails.push(await captureMail(Buffer.from(body, 'base64')));
        response.status(202).end();
      },
    );
}

/** Routes that Graph does not have. `graphAccount.ts` calls them. */
function createControlRoutes(getInbox: InboxGetter): Router {
  return Router({mergeParams: true})
    .post(
      '/messages',
      express.raw({type: () => true, limit: '100mb'}),
      async (request, response) => {
        response.json(
          await getInbox(request).addMessage(
            request.body as Buffer,
            Number(request.query.receivedAt),
          ),
        );
      },
    )
    .post('/remove/:id', (request, response) => {
      getInbox(request).removeMessage(request.params.id);
      response.json(null);
    })
    .post('/throttle/:seconds', (request, response) => {
      getInbox(request).retryAfterSeconds = Number(request.params.seconds);
      response.json(null);
    })
    .post('/expire-links', (request, response) => {
      getInbox(request).generation++;
      response.json(null);
    });
}

/** Stands in for Microsoft's token endpoint and Graph's mail API. Every address has its own, initially empty inbox. */
export async function startGraphServer(
  port: number,
  capturedMails: CapturedMail[],
): Promise<void> {
  const inboxByAddress = new Map<string, GraphInbox>();
  const getInbox: InboxGetter = ({params}) => {
    const address = String(params.address);
    const inbox = inboxByAddress.get(address) ?? new GraphInbox();
    inboxByAddress.set(address, inbox);
    return inbox;
  };
  const app = express()
    .post(
      '/:directoryId/oauth2/v2.0/token',
      express.urlencoded(),
      (request, response) => {
        const form = request.body as Record<string, string>;
        if (
          form.grant_type === 'client_credentials' &&
          form.client_secret === GRAPH_CLIENT_SECRET
        )
          response.json({
            token_type: 'Bearer',
            expires_in: 3599,
            access_token: ACCESS_TOKEN,
          });
        else
          response.status(401).json({
            error: 'invalid_client',
            error_description: 'AADSTS7000215: Invalid client secret provided.',
          });
      },
    )
    .use('/v1.0/users/:address', createMailRoutes(getInbox, capturedMails))
    .use('/control/:address', createControlRoutes(getInbox));
  await once(app.listen(port, LOOPBACK_HOST), 'listening');
}
