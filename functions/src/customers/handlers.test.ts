import {
  buildContactPayload,
  buildCustomerPayload,
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

describe('createCustomer', () => {
  test('numbers customers from 10001', async () => {
    const customers = [
      await createCustomer(tenant),
      await createCustomer(tenant),
    ];

    expect(customers.map(({number}) => number)).toEqual([10_001, 10_002]);
  });

  test('normalises typed input', async () => {
    const customer = await createCustomer(tenant, {
      name: ' Ärztehaus Süd ',
      phone: ' ',
      mailDomains: ['Info@Aerztehaus.example'],
    });

    expect(customer).toMatchObject({
      name: 'Ärztehaus Süd',
      sortName: 'arztehaus sud',
      phone: null,
      mailDomains: ['aerztehaus.example'],
    });
  });

  test.each([
    ['technician', false],
    ['dispatcher', false],
    ['manager', true],
  ] as const)('for a %s isAccepted is %s', async (role, isAccepted) => {
    const caller = await tenant.addUser(role);

    expect(
      await tenant.tryCommand('createCustomer', buildCustomerPayload(), caller),
    ).toMatchObject({isAccepted});
  });

  test("rejects another customer's mail domain", async () => {
    const mailDomains = ['berger.example'];
    await createCustomer(tenant, {mailDomains});

    const result = await tenant.tryCommand(
      'createCustomer',
      buildCustomerPayload({mailDomains}),
    );

    expect(result).toMatchObject({failure: {rule: 'mailDomainInUse'}});
  });

  test('two tenants can use the same mail domain', async () => {
    const mailDomains = ['berger.example'];
    await createCustomer(await TestTenant.create(), {mailDomains});

    expect(await createCustomer(tenant, {mailDomains})).toMatchObject({
      mailDomains,
    });
  });

  test('rejects an unknown department', async () => {
    const result = await tenant.tryCommand(
      'createCustomer',
      buildCustomerPayload({departmentId: 'missing'}),
    );

    expect(result).toMatchObject({failure: {kind: 'notFound'}});
  });

  test('rejects a department that the caller cannot see', async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Support');
    const manager = await addDepartmentUser(tenant, 'manager');

    const result = await tenant.tryCommand(
      'createCustomer',
      buildCustomerPayload({departmentId}),
      manager,
    );

    expect(result).toMatchObject({failure: {kind: 'notFound'}});
  });
});

describe('createContact', () => {
  test("inherits the customer's name and department", async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Support');
    const customer = await createCustomer(tenant, {departmentId});

    expect(await createContact(tenant, customer.id)).toMatchObject({
      customerName: customer.name,
      departmentId,
    });
  });

  test('stores the address in lower case, as mail intake compares it', async () => {
    const customer = await createCustomer(tenant);

    const contact = await createContact(tenant, customer.id, {
      email: ' Anna.Berger@Berger.example ',
    });

    expect(contact.email).toBe('anna.berger@berger.example');
  });

  test('is open to a technician', async () => {
    const customer = await createCustomer(tenant);
    const technician = await tenant.addUser('technician');

    const result = await tenant.tryCommand(
      'createContact',
      buildContactPayload(customer.id),
      technician,
    );

    expect(result.isAccepted).toBe(true);
  });

  test("rejects another department's customer", async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Support');
    const customer = await createCustomer(tenant, {departmentId});
    const technician = await addDepartmentUser(tenant, 'technician');

    const result = await tenant.tryCommand(
      'createContact',
      buildContactPayload(customer.id),
      technician,
    );

    expect(result).toMatchObject({failure: {kind: 'notFound'}});
  });
});
