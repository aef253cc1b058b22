import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  buildDefaultWorkflow,
  buildFieldUpdate,
  getStatusFields,
  type CommandResult,
  type StatusFields,
  type Ticket,
} from '@servitakt/domain';
import {RECORDS_PER_TRANSACTION} from '../jobs/longJobs';

const DEFAULT_WORKFLOW = buildDefaultWorkflow('en');
const DEFAULT_IDS = DEFAULT_WORKFLOW.map(({id}) => id);

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

/** Sends an edit that started from the default workflow. */
function updateStatus(
  id: string,
  values: Partial<StatusFields>,
): Promise<CommandResult> {
  const status = DEFAULT_WORKFLOW.find(other => other.id === id)!;
  return tenant.tryCommand(
    'updateWorkflowStatus',
    buildFieldUpdate(
      {id, ...getStatusFields(DEFAULT_WORKFLOW, status)},
      values,
    ),
  );
}

function createStatus(values: Partial<StatusFields>): Promise<CommandResult> {
  return tenant.tryCommand('createWorkflowStatus', {
    id: 'review',
    name: 'Review',
    color: 'neutral',
    isClosed: false,
    pausesSla: false,
    allowedPrevious: ['inProgress'],
    allowedNext: ['closed'],
    ...values,
  });
}

async function listStatusIds(): Promise<string[]> {
  const statuses = await tenant.listRecords('workflowStatuses');
  return statuses
    .sort((left, right) => left.order - right.order)
    .map(({id}) => id);
}

async function createWaitingTicket(): Promise<Ticket> {
  return moveTicket(tenant, await createTicket(tenant), ['waiting']);
}

describe('createWorkflowStatus', () => {
  test('inserts an open status before the closed ones', async () => {
    await createStatus({});

    expect((await listStatusIds()).slice(-2)).toEqual(['review', 'closed']);
  });

  test('adds the incoming transitions', async () => {
    await createStatus({});

    const status = await tenant.getRecord('workflowStatuses', 'inProgress');
    expect(status.allowedNext).toContain('review');
  });

  test('rejects a name in use', async () => {
    expect(await createStatus({name: 'closed'})).toMatchObject({
      failure: {rule: 'statusNameInUse'},
    });
  });

  test('rejects a status without a path to a closed one', async () => {
    expect(await createStatus({allowedNext: []})).toMatchObject({
      failure: {reason: 'deadEnd', statusName: 'Review'},
    });
  });
});

describe('updateWorkflowStatus', () => {
  test('rejects reopening the last closed status', async () => {
    expect(await updateStatus('closed', {isClosed: false})).toMatchObject({
      failure: {reason: 'noClosedStatus', statusName: 'Closed'},
    });
  });

  test('rejects closing the last open status', async () => {
    await updateStatus('inProgress', {isClosed: true});
    await updateStatus('waiting', {isClosed: true});

    expect(await updateStatus('new', {isClosed: true})).toMatchObject({
      failure: {reason: 'noOpenStatus', statusName: 'New'},
    });
  });

  test('rejects a cycle without a closed status', async () => {
    await updateStatus('waiting', {allowedNext: ['inProgress']});

    expect(
      await updateStatus('inProgress', {allowedNext: ['waiting']}),
    ).toMatchObject({failure: {reason: 'deadEnd', statusName: 'In progress'}});
  });

  test('closes the tickets of a status that becomes closed', async () => {
    const {id} = await createWaitingTicket();

    await updateStatus('waiting', {isClosed: true});

    expect(await tenant.getRecord('tickets', id)).toMatchObject({
      isClosed: true,
      closedAt: expect.any(Number) as number,
    });
  });

  test('merges concurrent edits of different fields', async () => {
    await updateStatus('new', {name: 'Inbox'});
    await updateStatus('new', {color: 'danger'});

    expect(await tenant.getRecord('workflowStatuses', 'new')).toMatchObject({
      name: 'Inbox',
      color: 'danger',
    });
  });

  test('reports a concurrent edit of the transitions', async () => {
    await createStatus({allowedPrevious: ['new']});

    expect(await updateStatus('new', {allowedNext: ['closed']})).toMatchObject({
      conflicts: [{field: 'allowedNext'}],
    });
  });
});

describe('reorderWorkflowStatuses', () => {
  const payload = {
    statusIds: ['waiting', 'new', 'inProgress', 'closed'],
    baseStatusIds: DEFAULT_IDS,
  };

  test('stores the order', async () => {
    await tenant.runCommand('reorderWorkflowStatuses', payload);

    expect(await listStatusIds()).toEqual(payload.statusIds);
  });

  test('rejects an outdated base order', async () => {
    await createStatus({});

    expect(
      await tenant.tryCommand('reorderWorkflowStatuses', payload),
    ).toMatchObject({failure: {rule: 'workflowChanged'}});
  });
});

describe('deleteWorkflowStatus', () => {
  const payload = {id: 'waiting', targetStatusId: 'closed'};

  test('redirects the incoming transitions to the target', async () => {
    await tenant.runCommand('deleteWorkflowStatus', payload);

    const status = await tenant.getRecord('workflowStatuses', 'new');
    expect(status.allowedNext).toEqual(['inProgress', 'closed']);
  });

  test('rejects deleting the last closed status', async () => {
    expect(
      await tenant.tryCommand('deleteWorkflowStatus', {
        id: 'closed',
        targetStatusId: 'new',
      }),
    ).toMatchObject({failure: {reason: 'noClosedStatus'}});
  });

  test('moves more tickets than one transaction holds', async () => {
    const ticket = await createWaitingTicket();
    await tenant.changeRecords(records => {
      for (let index = 0; index < RECORDS_PER_TRANSACTION; index++)
        records.create('tickets', {...ticket, id: records.generateId()});
    });

    await tenant.runCommand('deleteWorkflowStatus', payload);
    await tenant.waitForLongJobs();

    const tickets = await tenant.listRecords('tickets');
    expect(
      tickets.filter(
        ({statusId, isClosed}) => statusId === 'closed' && isClosed,
      ),
    ).toHaveLength(RECORDS_PER_TRANSACTION + 1);
  });
});

describe('merged and spam tickets', () => {
  const CLOSED_FIELDS = {statusId: 'review', isClosed: true};
  let ticketIds: string[];

  beforeEach(async () => {
    const merged = await createTicket(tenant);
    const spam = await createTicket(tenant);
    await tenant.runCommand('mergeTicket', {
      id: merged.id,
      mergedIntoId: spam.id,
    });
    await tenant.runCommand('setTicketSpam', {id: spam.id, isSpam: true});
    await createStatus({
      isClosed: true,
      allowedNext: [],
    });
    ticketIds = [merged.id, spam.id];
  });

  function getTickets(): Promise<Ticket[]> {
    return Promise.all(ticketIds.map(id => tenant.getRecord('tickets', id)));
  }

  test('stay closed if their status no longer counts as closed', async () => {
    await updateStatus('closed', {isClosed: false});

    expect(await getTickets()).toMatchObject([CLOSED_FIELDS, CLOSED_FIELDS]);
  });

  test('stay closed if their status is deleted with an open target', async () => {
    await tenant.runCommand('deleteWorkflowStatus', {
      id: 'closed',
      targetStatusId: 'inProgress',
    });

    expect(await getTickets()).toMatchObject([CLOSED_FIELDS, CLOSED_FIELDS]);
  });
});
