import type {StackRoutes} from '@app/navigation/routes';

type Route = {
  [Name in keyof StackRoutes]: [screen: Name, params: StackRoutes[Name]];
}[keyof StackRoutes];

/** Returns the screen of the record `id` in the collection `entity`, or null if it has none. */
export function getRecordRoute(entity: string, id: string): Route | null {
  switch (entity) {
    case 'tickets':
      return ['TicketDetail', {ticketId: id}];
    case 'tasks':
      return ['Task', {taskId: id}];
    case 'recurringTickets':
      return ['RecurringEdit', {templateId: id}];
    case 'customers':
      return ['CustomerDetail', {customerId: id}];
    case 'callbacks':
      return ['CallbackDetail', {callbackId: id}];
    case 'contacts':
    case 'portalAccesses':
      return ['ContactDetail', {contactId: id}];
    case 'users':
      return ['UserDetail', {userId: id}];
    case 'invitations':
      return ['Team', undefined];
    case 'departments':
      return ['Departments', undefined];
    case 'workflowStatuses':
      return ['StatusEdit', {statusId: id}];
    case 'ticketCategories':
      return ['CategoryEdit', {categoryId: id}];
    case 'mailboxes':
    case 'mailboxStates':
      return ['MailboxEdit', {mailboxId: id}];
    case 'cannedReplies':
      return ['CannedReplies', undefined];
    case 'tenants':
      return ['Company', undefined];
    default:
      return null;
  }
}
