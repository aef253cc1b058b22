import {
  buildQuery,
  mailQueries,
  workflowQueries,
  type Mailbox,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import type {RawMail} from './incomingMail';
import {MailImporter, type ImportResult} from './MailImporter';
import {parseMail} from './parseMail';

/**
 * Imports `rawMails` in order, in one transaction, and returns one result for
 * each. It checks no plan: mail keeps arriving while a tenant is read-only.
 */
export async function importMails(
  dependencies: Dependencies,
  {id: mailboxId, tenantId}: Mailbox,
  rawMails: RawMail[],
): Promise<ImportResult[]> {
  if (rawMails.length === 0) return [];
  const mails = await Promise.all(rawMails.map(parseMail));
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'importMails'},
    async records => {
      const [{language}, statuses, mailboxes] = await Promise.all([
        records.get('tenants', tenantId),
        records.listAll(buildQuery(workflowQueries.statuses)),
        records.listAll(buildQuery(mailQueries.mailboxes)),
      ]);
      const importer = new MailImporter(records, {
        mailboxId,
        ownAddresses: mailboxes.map(({email}) => email),
        language,
        statuses,
      });
      await importer.prefetchRecords(mails);
      const results: ImportResult[] = [];
      for (const mail of mails) results.push(await importer.importMail(mail));
      return results;
    },
  );
}
