import type {GraphConnection} from '@servitakt/domain';
import {LOOPBACK_HOST} from '../environment/ports';
import {getRunningPorts} from '../environment/settings';

/** The stand-in accepts this secret for every directory and client. */
export const GRAPH_CLIENT_SECRET = 'development-graph-secret';

export const GRAPH_CONNECTION: GraphConnection = {
  provider: 'graph',
  directoryId: '7b1f3c52-9d4e-4a86-b0c7-2e5f8a61d934',
  clientId: 'c48e2a17-63bd-4f05-9a2c-d17b5e90f3a8',
};

function getStandInUrl(path: string): string {
  return `http://${LOOPBACK_HOST}:${getRunningPorts().graph}${path}`;
}

/** Sends a request for any Microsoft host to the stand-in. */
export function fetchGraphStandIn(
  url: string,
  options: RequestInit,
): Promise<Response> {
  const {pathname, search} = new URL(url);
  return fetch(getStandInUrl(pathname + search), options);
}

export async function controlGraphInbox(
  address: string,
  action:
    | `messages?receivedAt=${number}`
    | `remove/${string}`
    | `throttle/${number}`
    | 'expire-links',
  body?: Buffer | string,
): Promise<unknown> {
  const response = await fetch(getStandInUrl(`/control/${address}/${action}`), {
    method: 'POST',
    body: body && new Uint8Array(Buffer.from(body)),
  });
  return response.json();
}

/** Puts raw RFC 822 messages into the inbox, and returns their Graph ids. */
export async function appendGraphMails(
  address: string,
  sources: (Buffer | string)[],
  receivedAt = Date.now(),
): Promise<string[]> {
  const ids: string[] = [];
  for (const [index, source] of sources.entries())
    ids.push(
      (await controlGraphInbox(
        address,
        `messages?receivedAt=${receivedAt + index}`,
        source,
      )) as string,
    );
  return ids;
}
