declare module 'hoodiecrow-imap' {
  interface Connection {
    server: ImapServer;
    socket: {setNoDelay: () => void};
  }

  type CommandHandler = (
    connection: Connection,
    command: {attributes?: ({value?: string} | null)[]},
    data: string,
    callback: () => void,
  ) => void;

  export interface ImapServer {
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
