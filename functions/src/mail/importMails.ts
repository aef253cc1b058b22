import {
  buildQuery,
  categoryQueries,
  mailQueries,
  type Mailbox,
} from '@servitakt/domain';
import {GrpcStatus} from 'firebase-admin/firestore';
import type {Dependencies} from '../dependencies';
import {hasGrpcStatus} from '../records/firestoreErrors';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import type {IncomingMail, RawMail} from './incomingMail';
import {uploadLargeMailFiles} from './mailFiles';
import {MailImporter, type ImportResult} from './MailImporter';
import {parseMail} from './parseMail';

function commitMails(
  dependencies: Dependencies,
  mailbox: Mailbox,
  mails: IncomingMail[],
): Promise<ImportResult[]> {
  const {tenantId} = mailbox;
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'importMails'},
    async records => {
      const [{language}, categories, mailboxes] = await Promise.all([
        records.get('tenants', tenantId),
        records.listAll(buildQuery(categoryQueries.categories)),
        records.listAll(buildQuery(mailQueries.mailboxes)),
      ]);
      const importer = new MailImporter(records, {
        mailbox,
        ownAddresses: mailboxes.map(({email}) => email),
        language,
        categories,
      });
      await importer.prefetchRecords(mails);
      const results: ImportResult[] = [];
      for (const mail of mails) results.push(await importer.importMail(mail));
      await importer.dispatchTickets();
      importer.queueAcknowledgements();
      return results;
    },
  );
}

/**
 * Firestore refuses a commit above 10 MiB with INVALID_ARGUMENT. Index entries
 * count toward that size, so it is not known beforehand.
 */
async function commitOrSplitMails(
  dependencies: Dependencies,
  mailbox: Mailbox,
  mails: IncomingMail[],
): Promise<ImportResult[]> {
  try {
    return await commitMails(dependencies, mailbox, mails);
  } catch (error) {
    if (
      mails.length === 1 ||
      !hasGrpcStatus(error, GrpcStatus.INVALID_ARGUMENT)
    )
      throw error;
    const middleIndex = Math.ceil(mails.length / 2);
    return [
      ...(await commitOrSplitMails(
        dependencies,
        mailbox,
        mails.slice(0, middleIndex),
      )),
      ...(await commitOrSplitMails(
        dependencies,
        mailbox,
        mails.slice(middleIndex),
      )),
    ];
  }
}

/**
 * Imports `rawMails` in order and returns one result for each. It checks no
 * plan: mail keeps arriving while a tenant is read-only.
 */
export async function importMails(
  dependencies: Dependencies,
  mailbox: Mailbox,
  rawMails: RawMail[],
): Promise<ImportResult[]> {
  if (rawMails.length === 0) return [];
  const mails = await Promise.all(
    rawMails.map(rawMail => parseMail(mailbox.tenantId, rawMail)),
  );
  for (const mail of mails)
    await uploadLargeMailFiles(dependencies, mailbox.tenantId, mail);
  return commitOrSplitMails(dependencies, mailbox, mails);
}
