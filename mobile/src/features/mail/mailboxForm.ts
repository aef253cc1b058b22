import {
  emailSchema,
  getCalendarDay,
  graphConnectionSchema,
  imapConnectionSchema,
  mailboxPasswordSchema,
  mailServerSchema,
  allowBlank,
  canReusePassword,
  type Mailbox,
  type MailServer,
  type PayloadOf,
} from '@servitakt/domain';
import {z} from 'zod';

export type Provider = Mailbox['connection']['provider'];
export type ServerKind = 'imap' | 'smtp';
export type MailboxValues = Omit<PayloadOf<'updateMailbox'>, 'id'>;

export const DEFAULT_PORTS: Record<
  ServerKind,
  Record<MailServer['security'], string>
> = {
  imap: {tls: '993', starttls: '143'},
  smtp: {tls: '465', starttls: '587'},
};

const serverInputSchema = mailServerSchema.extend({
  port: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(mailServerSchema.shape.port),
});

const fieldsSchema = z.object({
  email: emailSchema,
  connection: z.discriminatedUnion('provider', [
    imapConnectionSchema.extend({
      username: allowBlank(imapConnectionSchema.shape.username),
      imap: serverInputSchema,
      smtp: serverInputSchema,
    }),
    graphConnectionSchema,
  ]),
  password: allowBlank(mailboxPasswordSchema),
  importFromDay: z.iso.date(),
  sendsAcknowledgement: z.boolean(),
});
export type MailboxInput = z.input<typeof fieldsSchema>;

/** A blank user name is the address. A blank password is the stored one, where that may be reused. */
export function buildMailboxFormSchema(
  stored: Mailbox | null,
): z.ZodType<MailboxValues, MailboxInput> {
  return fieldsSchema
    .transform(({connection, ...fields}): MailboxValues => ({
      ...fields,
      connection:
        connection.provider === 'imap'
          ? {...connection, username: connection.username ?? fields.email}
          : connection,
    }))
    .check(({value, issues}) => {
      if (
        value.password === null &&
        !(stored && canReusePassword(stored, value))
      )
        issues.push({code: 'custom', path: ['password'], input: ''});
    });
}

function getBlankConnection(provider: Provider): MailboxInput['connection'] {
  if (provider === 'graph') return {provider, directoryId: '', clientId: ''};
  return {
    provider,
    username: '',
    imap: {host: '', port: DEFAULT_PORTS.imap.tls, security: 'tls'},
    smtp: {host: '', port: DEFAULT_PORTS.smtp.tls, security: 'tls'},
  };
}

function getConnectionInput({connection}: Mailbox): MailboxInput['connection'] {
  if (connection.provider === 'graph') return connection;
  const {imap, smtp} = connection;
  return {
    ...connection,
    imap: {...imap, port: String(imap.port)},
    smtp: {...smtp, port: String(smtp.port)},
  };
}

export function getMailboxInput(
  stored: Mailbox | null,
  provider: Provider,
  now: number,
): MailboxInput {
  return {
    email: stored?.email ?? '',
    connection: stored
      ? getConnectionInput(stored)
      : getBlankConnection(provider),
    password: '',
    importFromDay: getCalendarDay(stored?.importFromAt ?? now),
    sendsAcknowledgement: stored?.sendsAcknowledgement ?? true,
  };
}
