declare module 'hoodiecrow-imap' {
  import type {EventEmitter} from 'node:events';
  import type {Socket} from 'node:net';

  interface Connection {
    server: ImapServer;
    socket: Socket;
  }

  type CommandHandler = (
    connection: Connection,
    command: {attributes?: ({value?: string} | null)[]},
    data: string,
    callback: () => void,
  ) => void;

  export interface ImapServer extends EventEmitter {
    connectionHandlers: ((connection: Connection) => void)[];
    getCommandHandler: (command: string) => CommandHandler;
    setCommandHandler: (command: string, handler: CommandHandler) => void;
    listen: (port: number, host: string, callback: () => void) => void;
  }

  export default function createServer(options: {
    plugins: string[];
    users?: Record<string, {password: string}>;
  }): ImapServer;
}
