import {
  buildPlanAdminsQuery,
  buildQuery,
  DAY_MS,
  getEntitlement,
  planQueries,
  TRIAL_REMINDER_DAYS,
  type NotificationContent,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {notifyUsers} from '../notifications/notifyUsers';
import {listPageOfAllTenants} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';

const REMINDER_LEAD_MS = TRIAL_REMINDER_DAYS * DAY_MS;

async function notifyAdmins(
  records: RecordTransaction,
  content: NotificationContent,
): Promise<void> {
  const admins = await records.listPage(buildPlanAdminsQuery());
  await notifyUsers(
    records,
    admins.map(({id}) => id),
    {content},
  );
}

/** Ends the trial or sends its reminder, if either is due. Each happens once. */
export function advanceTrial(
  dependencies: Dependencies,
  tenantId: string,
): Promise<void> {
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'expireTrials'},
    async records => {
      const tenant = await records.get('tenants', tenantId);
      const {plan, trialEndsAt, isTrialReminderSent} = tenant;
      if (plan !== 'trial') return;
      if (records.now >= trialEndsAt) {
        records.update('tenants', tenant, getEntitlement(tenant, records.now));
        await notifyAdmins(records, {kind: 'trialEnded'});
      } else if (
        !isTrialReminderSent &&
        trialEndsAt - records.now <= REMINDER_LEAD_MS
      ) {
        records.update('tenants', tenant, {isTrialReminderSent: true});
        await notifyAdmins(records, {kind: 'trialEnding', trialEndsAt});
      }
    },
  );
}

/** Reads one page of each query. A processed tenant stops matching, so later runs take the rest. */
export async function expireTrials(dependencies: Dependencies): Promise<void> {
  const now = dependencies.getNow();
  const queries = [
    buildQuery(planQueries.tenantsByTrialEnd, {
      equals: {plan: 'trial'},
      range: {until: now},
    }),
    buildQuery(planQueries.tenantsByTrialEnd, {
      equals: {plan: 'trial', isTrialReminderSent: false},
      range: {from: now, until: now + REMINDER_LEAD_MS},
    }),
  ];
  for (const query of queries) {
    const tenants = await listPageOfAllTenants(dependencies.firestore, query);
    await Promise.all(
      tenants.map(({id}) =>
        advanceTrial(dependencies, id).catch((error: unknown) =>
          logger.error(`advanceTrial failed for tenantId=${id}`, error),
        ),
      ),
    );
  }
}
