import createServer, {type ImapServer} from 'hoodiecrow-imap';
import {LOOPBACK_HOST} from '../environment/ports';
import {IMAP_PASSWORD} from './imapAccount';

const PLUGINS = ['ID', 'NAMESPACE', 'UNSELECT', 'LITERALPLUS'];

/** Starts an in-memory IMAP server on which every user name has its own, initially empty inbox. */
export async function startImapServer(port: number): Promise<void> {
  const listener = createServer({plugins: PLUGINS});
  const handleLogin = listener.getCommandHandler('LOGIN');
  const serverByUsername = new Map<string, ImapServer>();

  // A hoodiecrow server has one store for all its users, so LOGIN moves the connection to the user's own.
  listener.setCommandHandler('LOGIN', (connection, command, data, callback) => {
    const username = command.attributes?.[0]?.value ?? '';
    connection.server =
      serverByUsername.get(username) ??
      createServer({
        plugins: PLUGINS,
        users: {[username]: {password: IMAP_PASSWORD}},
      });
    serverByUsername.set(username, connection.server);
    handleLogin(connection, command, data, callback);
  });
  listener.connectionHandlers.push(connection => {
    // hoodiecrow writes each response line separately, which Nagle's algorithm delays by 40 ms.
    connection.socket.setNoDelay();
    // A closing connection unsubscribes from `server`, and it subscribed to `listener`.
    connection.socket.prependOnceListener('close', () => {
      connection.server = listener;
    });
  });
  listener.setMaxListeners(0);
  await new Promise<void>(resolve =>
    listener.listen(port, LOOPBACK_HOST, resolve),
  );
}
