import {z} from 'zod';

export const planSchema = z.enum(['trial', 'essential', 'pro', 'premium']);
export type Plan = z.infer<typeof planSchema>;

/** In ascending order of scope. */
export const paidPlanSchema = planSchema.exclude(['trial']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const TRIAL_DAYS = 14;

const PLAN_RANKS: Record<Plan, number> = {
  essential: 0,
  pro: 1,
  premium: 2,
  trial: 2,
};

const minimumPlanByModule = {
  administration: 'essential',
  tickets: 'essential',
  mail: 'essential',
  customers: 'essential',
  time: 'essential',
  approvals: 'essential',
  assets: 'essential',
  callbacks: 'essential',
  portal: 'essential',
  import: 'essential',
  dispatch: 'pro',
  contracts: 'pro',
  invoices: 'pro',
  calendar: 'pro',
  projects: 'pro',
  knowledgeBase: 'pro',
  trips: 'pro',
  expenses: 'pro',
  fleet: 'pro',
  leave: 'pro',
  vault: 'pro',
  reports: 'pro',
  telephony: 'premium',
  sales: 'premium',
  complaints: 'premium',
  academy: 'premium',
  tools: 'premium',
  automations: 'premium',
} satisfies Record<string, PaidPlan>;

export type Module = keyof typeof minimumPlanByModule;

export function getMinimumPlan(module: Module): PaidPlan {
  return minimumPlanByModule[module];
}

/** Returns the modules that `plan` has and no smaller plan has. */
export function listAddedModules(plan: PaidPlan): Module[] {
  return (Object.keys(minimumPlanByModule) as Module[]).filter(
    module => getMinimumPlan(module) === plan,
  );
}

export function isModuleInPlan(plan: Plan, module: Module): boolean {
  return PLAN_RANKS[plan] >= PLAN_RANKS[getMinimumPlan(module)];
}

export interface Entitlement {
  plan: Plan;
  isReadOnly: boolean;
}

/** Compares `trialEndsAt` with `now`, so that a late expiry job grants nothing. */
export function getEntitlement(
  {plan, isReadOnly, trialEndsAt}: Entitlement & {trialEndsAt: number},
  now: number,
): Entitlement {
  return plan === 'trial' && now >= trialEndsAt
    ? {plan: 'essential', isReadOnly: true}
    : {plan, isReadOnly};
}
