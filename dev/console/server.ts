import {once} from 'node:events';
import {join} from 'node:path';
import express, {type ErrorRequestHandler} from 'express';
import {z} from 'zod';
import {
  DEMO_PASSWORD,
  getDemoLogins,
  getDemoMailboxAddress,
  getDemoPortalLogin,
} from '../demo/logins';
import {LOOPBACK_HOST, type Ports} from '../environment/ports';
import type {CapturedMail} from '../mail/smtpServer';
import {createInboxRoutes} from './inboxRoutes';
import {MAIL_PRESETS} from './mailPresets';
import {createPasswordResetRoutes} from './passwordResetRoutes';
import {createPlanRoutes} from './planRoutes';

interface ConsoleSetup {
  ports: Ports;
  capturedMails: CapturedMail[];
}

const sendError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) next(error);
  else if (error instanceof z.ZodError)
    response.status(400).json({error: z.prettifyError(error)});
  else response.status(500).json({error: error.message});
};

export async function startConsoleServer({
  ports,
  capturedMails,
}: ConsoleSetup): Promise<void> {
  const app = express();
  app.use(express.static(join(__dirname, 'public')));
  app.get('/api/setup', (_request, response) => {
    response.json({
      previewOrigin: `http://${LOOPBACK_HOST}:${ports.preview}`,
      logins: [...Object.values(getDemoLogins()), getDemoPortalLogin()],
      password: DEMO_PASSWORD,
      mailboxAddress: getDemoMailboxAddress(),
      mailPresets: MAIL_PRESETS,
    });
  });
  app.get('/api/mails', (_request, response) => {
    response.json(capturedMails);
  });
  app.use('/api/inbox', createInboxRoutes(ports.imap));
  app.use('/api/password-resets', createPasswordResetRoutes(ports.auth));
  app.use('/api/plan', createPlanRoutes());
  app.use(sendError);
  await once(app.listen(ports.console, LOOPBACK_HOST), 'listening');
}
