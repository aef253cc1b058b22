import {DAY_MS, paidPlanSchema, TRIAL_DAYS} from '@servitakt/domain';
import {applyPlan} from '@servitakt/functions/src/plans/applyPlan';
import {advanceTrial} from '@servitakt/functions/src/plans/expireTrials';
import {runAuditedTransaction} from '@servitakt/functions/src/records/runAuditedTransaction';
import express, {Router} from 'express';
import {z} from 'zod';
import {getDemoLogins} from '../demo/logins';
import {createDevDependencies} from '../functions/createDevDependencies';

const trialSchema = z.object({
  remainingDays: z.number().min(0).max(TRIAL_DAYS),
});

async function findDemoTenantId(): Promise<string> {
  const {email} = getDemoLogins().admin;
  const {docs} = await createDevDependencies()
    .firestore.collection('accounts')
    .where('email', '==', email)
    .get();
  if (!docs[0]) throw new Error(`No account has email=${email}`);
  return docs[0].get('tenantId') as string;
}

/** Restarts the trial with `remainingDays` and runs the expiry job for the tenant. */
async function resetTrial(
  tenantId: string,
  remainingDays: number,
): Promise<void> {
  const dependencies = createDevDependencies();
  await runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'applyPlan'},
    async records =>
      records.update('tenants', await records.get('tenants', tenantId), {
        plan: 'trial',
        trialEndsAt: records.now + remainingDays * DAY_MS,
        isReadOnly: false,
        isTrialReminderSent: false,
        requestedPlan: null,
      }),
  );
  await advanceTrial(dependencies, tenantId);
}

/** Changes the plan or the trial of the demo tenant. */
export function createPlanRoutes(): Router {
  return Router()
    .use(express.json())
    .post('/', async (request, response) => {
      const {plan} = z.object({plan: paidPlanSchema}).parse(request.body);
      await applyPlan(createDevDependencies(), await findDemoTenantId(), plan);
      response.json({});
    })
    .post('/trial', async (request, response) => {
      const {remainingDays} = trialSchema.parse(request.body);
      await resetTrial(await findDemoTenantId(), remainingDays);
      response.json({});
    });
}
