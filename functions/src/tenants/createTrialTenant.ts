import {
  buildDefaultWorkflow,
  DAY_MS,
  EMPTY_COMPANY_DETAILS,
  getMailDomain,
  SCHEMA_VERSION,
  TRIAL_DAYS,
  type Language,
  type Registration,
  type User,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {addTenantUser} from '../organisation/addTenantUser';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {generateId} from '../records/writeChanges';

interface TrialApplicant {
  userId: string;
  /** An address that a code has proven. */
  email: string;
  language: Language;
  /** Null if the account signs in without the registration form; the names then come from `email`. */
  registration: Registration | null;
}

/** Creates a trial tenant with the default workflow and returns its first admin. */
export function createTrialTenant(
  dependencies: Pick<Dependencies, 'firestore' | 'getNow'>,
  {userId, email, language, registration}: TrialApplicant,
): Promise<User> {
  const tenantId = generateId(dependencies.firestore);
  const userName =
    registration?.userName ?? email.slice(0, email.lastIndexOf('@'));

  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'createTrialTenant'},
    records => {
      records.actor = {id: userId, name: userName};
      records.create('tenants', {
        id: tenantId,
        ...EMPTY_COMPANY_DETAILS,
        customHolidays: [],
        excludedHolidays: [],
        schemaVersion: SCHEMA_VERSION,
        name: registration?.companyName ?? getMailDomain(email),
        state: registration?.state ?? null,
        language,
        parentTenantId: null,
        plan: 'trial',
        trialEndsAt: records.now + TRIAL_DAYS * DAY_MS,
        isReadOnly: false,
        isTrialReminderSent: false,
        requestedPlan: null,
        billingMode: 'direct',
        slaPolicy: null,
        dispatchesIncomingTickets: true,
      });
      for (const status of buildDefaultWorkflow(language)) {
        records.create('workflowStatuses', status);
      }
      return addTenantUser(records, {
        id: userId,
        name: userName,
        email,
        role: 'admin',
      });
    },
  );
}
