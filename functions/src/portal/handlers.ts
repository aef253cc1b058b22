import {DEFAULT_CALLBACK_DELAY_MINUTES, MINUTE_MS} from '@servitakt/domain';
import {addCallback} from '../callbacks/addCallback';
import type {CommandHandler} from '../commands/CommandContext';
import {notifyUsers} from '../notifications/notifyUsers';
import {listStaff} from '../organisation/readOrganisation';
import {accessHandlers} from './accessHandlers';
import {readRequester} from './portalUsers';
import {ticketHandlers} from './ticketHandlers';

const requestCallback: CommandHandler<'requestCallback'> = async (
  context,
  payload,
) => {
  const {records, caller} = context;
  const [{contact, customer}, staff] = await Promise.all([
    readRequester(context),
    listStaff(records),
  ]);
  const {customerId, departmentId} = addCallback(
    records,
    {
      ...payload,
      source: 'portal',
      customerId: customer.id,
      contactId: contact.id,
      name: caller.name,
      note: '',
      dueAt: records.now + DEFAULT_CALLBACK_DELAY_MINUTES * MINUTE_MS,
    },
    customer,
  );
  // notifyUsers keeps the users whose role receives this kind.
  await notifyUsers(
    records,
    staff.map(({id}) => id),
    {
      customerId,
      departmentId,
      content: {
        kind: 'callbackRequested',
        authorName: caller.name,
        customerName: customer.name,
      },
    },
  );
};

export const portalHandlers = {
  ...accessHandlers,
  ...ticketHandlers,
  requestCallback,
};
