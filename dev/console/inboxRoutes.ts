import express, {Router} from 'express';
import {z} from 'zod';
import {getDemoMailboxAddress} from '../demo/logins';
import {appendGraphMails} from '../graph/graphAccount';
import {composeMail} from '../mail/composeMail';
import {appendMails} from '../mail/imapAccount';

const MAX_UPLOAD_SIZE = '100mb';

const querySchema = z.object({
  mailbox: z.string().default(getDemoMailboxAddress()),
});

const mailFormSchema = z.object({
  from: z.string().min(1),
  subject: z.string(),
  text: z.string(),
  isAutomatic: z.boolean().default(false),
  inReplyTo: z.string().optional(),
  references: z.array(z.string()).optional(),
});

const rawMailSchema = z
  .instanceof(Buffer, {error: 'The request body must be a raw message'})
  .refine(source => source.length > 0, 'The request body is empty');

/** Both routes append one mail to the demo mailbox, or to the one in `?mailbox=`. */
export function createInboxRoutes(imapPort: number): Router {
  /** The console does not know which provider a mailbox uses, so both get the mail. */
  async function deliverMail(address: string, source: Buffer): Promise<void> {
    await appendMails({port: imapPort, address}, [source]);
    await appendGraphMails(address, [source]);
  }

  return Router()
    .post(
      '/',
      express.raw({type: () => true, limit: MAX_UPLOAD_SIZE}),
      async (request, response) => {
        const {mailbox} = querySchema.parse(request.query);
        await deliverMail(mailbox, rawMailSchema.parse(request.body));
        response.status(201).json({mailbox});
      },
    )
    .post('/compose', express.json(), async (request, response) => {
      const {mailbox} = querySchema.parse(request.query);
      const {isAutomatic, ...fields} = mailFormSchema.parse(request.body);
      const source = await composeMail({
        ...fields,
        to: mailbox,
        headers: isAutomatic ? {'Auto-Submitted': 'auto-generated'} : {},
      });
      await deliverMail(mailbox, source);
      response.status(201).json({mailbox});
    });
}
