import type {Client} from '@microsoft/microsoft-graph-client';
import type {SendMailOptions} from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import {MailboxAccessError} from '../../mail/MailboxAccessError';
import type {
  FetchRange,
  MailBatch,
  MailboxClient,
} from '../../mail/mailboxClient';
import {fetchInboxDelta} from './fetchInboxDelta';
import {
  convertGraphError,
  createGraphClient,
  requestAccessToken,
  type GraphAccount,
} from './graphClient';

/** Graph's limit for a write request, Base64 included. */
const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

/** A Microsoft 365 mailbox, accessed with the application permissions `Mail.Read` and `Mail.Send`. */
export class GraphMailbox implements MailboxClient {
  private readonly userPath: string;

  constructor(
    private readonly account: GraphAccount,
    private readonly email: string,
  ) {
    this.userPath = `/users/${encodeURIComponent(email)}`;
  }

  async *fetchNewMails(range: FetchRange): AsyncGenerator<MailBatch> {
    try {
      yield* fetchInboxDelta(await this.createClient(), this.userPath, range);
    } catch (error) {
      throw convertGraphError(error);
    }
  }

  /** Graph accepts every recipient, and reports a refusal later as a bounce. */
  async sendMail(mail: SendMailOptions): Promise<string[]> {
    const body = (await new MailComposer(mail).compile().build()).toString(
      'base64',
    );
    if (body.length > MAX_REQUEST_BYTES)
      throw new MailboxAccessError('messageTooLarge');
    await this.sendRequest(client =>
      client
        .api(`${this.userPath}/sendMail`)
        .header('Content-Type', 'text/plain')
        .post(body),
    );
    return [];
  }

  checkReceiving(): Promise<void> {
    return this.sendRequest(client =>
      client.api(`${this.userPath}/mailFolders/inbox`).get(),
    );
  }

  /** Graph has no dry run, so the mailbox writes to itself. Intake ignores such mail. */
  async checkSending(): Promise<void> {
    await this.sendMail({
      from: this.email,
      to: this.email,
      subject: 'Servitakt: Test',
      text: 'Servitakt: Test',
      headers: {'Auto-Submitted': 'auto-generated'},
    });
  }

  private async createClient(): Promise<Client> {
    return createGraphClient(
      await requestAccessToken(this.account),
      this.account.fetchMicrosoft,
    );
  }

  private async sendRequest(
    send: (client: Client) => Promise<unknown>,
  ): Promise<void> {
    try {
      await send(await this.createClient());
    } catch (error) {
      throw convertGraphError(error);
    }
  }
}
