import {randomBytes, randomUUID} from 'node:crypto';
import {composeMail} from '@servitakt/dev/mail/composeMail';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {uploadContent} from '@servitakt/dev/testing/replyFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {createDepartment} from '@servitakt/dev/testing/userFactories';
import {
  buildFieldUpdate,
  CHUNK_BYTES,
  DAY_MS,
  type AttachmentInfo,
  type MailEntry,
} from '@servitakt/domain';
import {readAttachment} from './attachments';
import {deleteExpiredUploads} from './uploads';

const UPLOAD_INCOMPLETE = {failure: {rule: 'uploadIncomplete'}};

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

async function addNote(info: AttachmentInfo) {
  const ticket = await createTicket(tenant);
  const result = await tenant.tryCommand('addTicketNote', {
    id: randomUUID(),
    ticketId: ticket.id,
    body: '',
    attachments: [info],
  });
  return {ticket, result};
}

async function hasContent(info: AttachmentInfo, expectedContent: Buffer) {
  return (await readAttachment(tenant.dependencies, tenant.id, info)).equals(
    expectedContent,
  );
}

describe('an upload', () => {
  test.each([0, CHUNK_BYTES, CHUNK_BYTES + 1])(
    'of %i bytes is read back unchanged',
    async size => {
      const content = randomBytes(size);
      const info = await uploadContent(tenant, content);

      const {result} = await addNote(info);

      expect(result.isAccepted).toBe(true);
      expect(await hasContent(info, content)).toBe(true);
    },
  );

  test('ignores a repeated chunk', async () => {
    const {id, size} = await uploadContent(tenant, Buffer.from('abc'));

    await tenant.runCommand('uploadAttachmentChunk', {
      id,
      size,
      index: 0,
      data: btoa('xyz'),
    });

    expect(await tenant.listRecords('attachmentChunks')).toMatchObject([
      {data: btoa('abc')},
    ]);
  });

  test('refuses a chunk of the wrong length', async () => {
    const result = await tenant.tryCommand('uploadAttachmentChunk', {
      id: randomUUID(),
      size: 4,
      index: 0,
      data: btoa('abc'),
    });

    expect(result).toMatchObject({failure: {kind: 'invalidInput'}});
  });

  test('cannot be attached while a chunk is missing', async () => {
    const info = await uploadContent(tenant, randomBytes(CHUNK_BYTES + 1), {
      chunkCount: 1,
    });

    expect((await addNote(info)).result).toMatchObject(UPLOAD_INCOMPLETE);
  });

  test('cannot be attached by another user', async () => {
    const info = await uploadContent(tenant, Buffer.from('abc'), {
      caller: await tenant.addUser('technician'),
    });

    expect((await addNote(info)).result).toMatchObject(UPLOAD_INCOMPLETE);
  });

  test('is audited without its content', async () => {
    await uploadContent(tenant, Buffer.from('abc'));

    const entries = await tenant.listRecords('auditEntries');

    expect(
      entries.filter(({entity}) => entity === 'attachmentChunks'),
    ).toMatchObject([{action: 'create', after: null}]);
  });

  test('that was never attached is deleted after it expires', async () => {
    const oldTenant = await TestTenant.create({
      dependencies: {getNow: () => Date.now() - 200 * DAY_MS},
    });
    await uploadContent(oldTenant, randomBytes(CHUNK_BYTES + 1));

    await deleteExpiredUploads(tenant.dependencies);

    expect(await oldTenant.listRecords('attachmentChunks')).toEqual([]);
  });
});

test("a note's attachment is not public", async () => {
  await addNote(await uploadContent(tenant, Buffer.from('abc')));

  expect(await tenant.listRecords('attachments')).toMatchObject([
    {isPublic: false},
  ]);
});

test('an attachment follows its ticket to another customer', async () => {
  const {ticket} = await addNote(
    await uploadContent(tenant, Buffer.from('abc')),
  );
  const {id: departmentId} = await createDepartment(tenant, 'Sales');
  const {id: customerId} = await createCustomer(tenant, {departmentId});

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {customerId}),
  );

  expect(await tenant.listRecords('attachments')).toMatchObject([
    {customerId, departmentId},
  ]);
});

describe('a received mail', () => {
  async function deliverMail(content: Buffer) {
    const mailbox = await connectMailbox(tenant);
    const source = await composeMail({
      from: 'anna@kunde.example',
      attachments: [{filename: 'dump.bin', content}],
    });
    await mailbox.deliver(source);
    return {mailbox, source};
  }

  test.each([100, 5_000_000])(
    'keeps its original and an attachment of %i bytes',
    async size => {
      const content = randomBytes(size);
      const {mailbox, source} = await deliverMail(content);

      await mailbox.poll();

      const [entry] = (await tenant.listRecords(
        'ticketEntries',
      )) as MailEntry[];
      expect(await hasContent(entry!.attachments[0]!, content)).toBe(true);
      expect(await hasContent(entry!.original!, source)).toBe(true);
    },
  );

  test('has a public attachment and a private original', async () => {
    const {mailbox} = await deliverMail(Buffer.from('abc'));

    await mailbox.poll();

    expect(await tenant.listRecords('attachments')).toMatchObject([
      {name: 'original.eml', isPublic: false},
      {name: 'dump.bin', isPublic: true},
    ]);
  });

  test('that is large and delivered twice leaves no upload behind', async () => {
    const {mailbox, source} = await deliverMail(randomBytes(1_000_000));
    await mailbox.deliver(source);

    const results = await mailbox.poll();

    const uploads = await tenant.listRecords('attachmentUploads');
    expect(results).toMatchObject([
      {outcome: 'created'},
      {outcome: 'duplicate'},
    ]);
    expect(uploads.filter(({tenantId}) => tenantId === tenant.id)).toEqual([]);
  });
});
