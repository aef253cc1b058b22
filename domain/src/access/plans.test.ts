import {getEntitlement, isModuleInPlan, planSchema} from './plans';

test.each([
  ['tickets', ['trial', 'essential', 'pro', 'premium']],
  ['contracts', ['trial', 'pro', 'premium']],
  ['automations', ['trial', 'premium']],
] as const)('%s is in the plans %j', (module, expectedPlans) => {
  expect(
    planSchema.options.filter(plan => isModuleInPlan(plan, module)),
  ).toEqual(expectedPlans);
});

describe('getEntitlement', () => {
  const trial = {plan: 'trial', isReadOnly: false, trialEndsAt: 1000} as const;

  test('a trial lasts until trialEndsAt', () => {
    expect(getEntitlement(trial, 999)).toEqual({
      plan: 'trial',
      isReadOnly: false,
    });
  });

  test('an expired trial is Essential and read-only', () => {
    expect(getEntitlement(trial, 1000)).toEqual({
      plan: 'essential',
      isReadOnly: true,
    });
  });

  test('a paid plan ignores trialEndsAt', () => {
    expect(getEntitlement({...trial, plan: 'pro'}, 2000)).toEqual({
      plan: 'pro',
      isReadOnly: false,
    });
  });
});
