import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Customer} from '@servitakt/domain';

/* eslint-disable @typescript-eslint/no-empty-object-type, @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
/* eslint-enable */

export type TicketPreset = 'open' | 'mine' | 'critical' | 'unassigned';

export type TabRoutes = {
  Home: undefined;
  Tickets: {preset?: TicketPreset} | undefined;
  Customers: undefined;
  Calendar: undefined;
  Time: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  TicketDetail: {ticketId: string};
  TicketCreate: {customerId?: string; contactId?: string} | undefined;
  TicketEdit: {ticketId: string};
  Task: {taskId: string};
  RecurringTickets: undefined;
  RecurringCreate: undefined;
  RecurringEdit: {templateId: string};
  CustomerDetail: {customerId: string};
  Callbacks: undefined;
  CallbackCreate: undefined;
  CallbackDetail: {callbackId: string};
  CallbackEdit: {callbackId: string};
  CallbackConvert: {callbackId: string};
  PortalHome: undefined;
  PortalTicket: {ticketId: string};
  PortalTicketCreate: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Plan: undefined;
  CustomerCreate: {type?: Customer['type']} | undefined;
  CustomerEdit: {customerId: string};
  ContactDetail: {contactId: string};
  ContactCreate: {customerId: string};
  ContactEdit: {contactId: string};
  Search: undefined;
  TicketsAtRisk: undefined;
  Settings: undefined;
  Workflow: undefined;
  StatusCreate: undefined;
  StatusEdit: {statusId: string};
  Categories: undefined;
  SlaSettings: undefined;
  DispatchSettings: undefined;
  CategoryCreate: undefined;
  CategoryEdit: {categoryId: string};
  Company: undefined;
  Holidays: undefined;
  AuditLog: {entity?: string; entityId?: string} | undefined;
  AuditEntry: {entryId: string};
  Profile: undefined;
  Team: undefined;
  UserInvite: undefined;
  UserDetail: {userId: string};
  UserEdit: {userId: string};
  Departments: undefined;
  Roles: undefined;
  Mailboxes: undefined;
  MailboxCreate: {provider: string};
  MailboxEdit: {mailboxId: string};
  CannedReplies: undefined;
  Signature: undefined;
  ImageViewer: {uri: string; name: string; contentType: string};
  Sync: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type ParameterlessRoute = {
  [Name in keyof StackRoutes]: undefined extends StackRoutes[Name]
    ? Name
    : never;
}[keyof StackRoutes];
