import {once} from 'node:events';
import express from 'express';
import {LOOPBACK_HOST, type Ports} from '../environment/ports';
import type {CapturedMail} from '../mail/smtpServer';

interface ConsoleSetup {
  ports: Ports;
  capturedMails: CapturedMail[];
}

export async function startConsoleServer({
  ports,
  capturedMails,
}: ConsoleSetup): Promise<void> {
  const app = express();
  app.get('/api/mails', (_request, response) => {
    response.json(capturedMails);
  });
  await once(app.listen(ports.console, LOOPBACK_HOST), 'listening');
}
