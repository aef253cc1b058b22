import type {LinkingOptions} from '@react-navigation/native';
import type {StackRoutes} from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['servitakt://'],
  config: {
    // A deep link opens on top of the tabs, so that "back" has a target.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Tickets: 'tickets',
          Customers: 'customers',
          Calendar: 'calendar',
          Time: 'time',
          More: 'more',
        },
      },
      TicketCreate: 'tickets/new',
      TicketDetail: 'tickets/:ticketId',
      TicketEdit: 'tickets/:ticketId/edit',
      CustomerCreate: 'customers/new',
      CustomerDetail: 'customers/:customerId',
      Notifications: 'notifications',
      NotificationSettings: 'settings/notifications',
      Plan: 'settings/plan',
      CustomerEdit: 'customers/:customerId/edit',
      ContactCreate: 'customers/:customerId/contacts/new',
      ContactDetail: 'contacts/:contactId',
      ContactEdit: 'contacts/:contactId/edit',
      Search: 'search',
      Settings: 'settings',
      Workflow: 'settings/workflow',
      StatusCreate: 'settings/workflow/add',
      StatusEdit: 'settings/workflow/:statusId',
      Categories: 'settings/categories',
      CategoryCreate: 'settings/categories/new',
      CategoryEdit: 'settings/categories/:categoryId',
      Company: 'settings/company',
      Holidays: 'settings/holidays',
      AuditLog: 'audit',
      AuditEntry: 'audit/:entryId',
      Profile: 'settings/profile',
      Team: 'settings/team',
      UserInvite: 'settings/team/invite',
      UserDetail: 'settings/team/:userId',
      UserEdit: 'settings/team/:userId/edit',
      Departments: 'settings/departments',
      Roles: 'settings/roles',
      Sync: 'sync',
    },
  },
};
