// Usage: GOOGLE_CLOUD_PROJECT=<project> npm run plan:apply -- <tenant id> <plan>
import {idSchema, paidPlanSchema} from '@servitakt/domain';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {applyPlan} from './applyPlan';

async function runApplyPlan(): Promise<void> {
  const parsed = z
    .tuple([idSchema, paidPlanSchema])
    .safeParse(process.argv.slice(2));
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!parsed.success || !projectId) {
    throw new Error(
      `Usage: GOOGLE_CLOUD_PROJECT=<project> npm run plan:apply -- <tenant id> <${paidPlanSchema.options.join('|')}>`,
    );
  }
  const firestore = getFirestore(initializeApp({projectId}));
  const {name, plan} = await applyPlan(
    {firestore, getNow: Date.now},
    ...parsed.data,
  );
  console.log(`${name} now has plan=${plan}`);
}

runApplyPlan().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
