import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {waitForMailTo} from '@servitakt/dev/testing/capturedMail';
import {buildTicketPayload} from '@servitakt/dev/testing/ticketFactories';
import {setTrialEnd} from '@servitakt/dev/testing/trialFactories';
import {DAY_MS, DEFAULT_LIST_PRICES} from '@servitakt/domain';
import {applyPlan} from './applyPlan';
import {expireTrials} from './expireTrials';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

function getTenant() {
  return tenant.getRecord('tenants', tenant.id);
}

describe('expireTrials', () => {
  test('drops an ended trial to read-only Essential, with an audit entry', async () => {
    await setTrialEnd(tenant, Date.now() - 1);

    await expireTrials(tenant.dependencies);

    const expectedFields = {plan: 'essential', isReadOnly: true};
    expect(await getTenant()).toMatchObject(expectedFields);
    expect(await tenant.listRecords('auditEntries')).toContainEqual(
      expect.objectContaining({cause: 'expireTrials', after: expectedFields}),
    );
  });

  test.each([
    ['trialEnded', -1],
    ['trialEnding', 2 * DAY_MS],
  ])('sends %s once, to admins only', async (kind, remainingMs) => {
    await tenant.addUser('technician');
    await setTrialEnd(tenant, Date.now() + remainingMs);

    await expireTrials(tenant.dependencies);
    await expireTrials(tenant.dependencies);

    expect(await tenant.listRecords('notifications')).toMatchObject([
      {ownerId: tenant.admin.id, content: {kind}},
    ]);
  });

  test('leaves a new trial unchanged', async () => {
    const before = await getTenant();

    await expireTrials(tenant.dependencies);

    expect(await getTenant()).toEqual(before);
  });

  test('leaves a paid plan unchanged after trialEndsAt', async () => {
    await setTrialEnd(tenant, Date.now() - 1);
    await applyPlan(tenant.dependencies, tenant.id, 'pro');

    await expireTrials(tenant.dependencies);

    expect(await getTenant()).toMatchObject({plan: 'pro', isReadOnly: false});
  });
});

describe('requestPlan', () => {
  test('records the request while read-only and grants nothing', async () => {
    await setTrialEnd(tenant, Date.now() - 1);
    await expireTrials(tenant.dependencies);

    await tenant.runCommand('requestPlan', {plan: 'pro'});

    expect(await getTenant()).toMatchObject({
      plan: 'essential',
      isReadOnly: true,
      requestedPlan: 'pro',
    });
  });

  test('mails the operator', async () => {
    const email = `operator-${tenant.admin.email}`;
    tenant.dependencies.operator = {email, listPrices: DEFAULT_LIST_PRICES};

    await tenant.runCommand('requestPlan', {plan: 'pro'});

    expect((await waitForMailTo(email)).text).toContain(`${tenant.id} pro`);
  });

  test('is denied to a manager', async () => {
    const manager = await tenant.addUser('manager');

    expect(
      await tenant.tryCommand('requestPlan', {plan: 'pro'}, manager),
    ).toMatchObject({failure: {kind: 'permissionDenied'}});
  });
});

describe('applyPlan', () => {
  test('allows writes again after an ended trial', async () => {
    await setTrialEnd(tenant, Date.now() - 1);
    await expireTrials(tenant.dependencies);

    await applyPlan(tenant.dependencies, tenant.id, 'essential');

    expect(
      await tenant.tryCommand('createTicket', buildTicketPayload()),
    ).toMatchObject({isAccepted: true});
  });

  test('closes the open request', async () => {
    await tenant.runCommand('requestPlan', {plan: 'pro'});

    await applyPlan(tenant.dependencies, tenant.id, 'pro');

    expect(await getTenant()).toMatchObject({plan: 'pro', requestedPlan: null});
  });

  test('names an unknown tenantId', async () => {
    await expect(
      applyPlan(tenant.dependencies, 'missing', 'pro'),
    ).rejects.toThrow('tenantId=missing');
  });
});
