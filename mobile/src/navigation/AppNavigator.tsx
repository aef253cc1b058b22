import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Fragment, type ReactElement} from 'react';
import {AuditEntryScreen, AuditLogScreen} from '@app/features/audit';
import {
  CallbackConvertScreen,
  CallbackCreateScreen,
  CallbackDetailScreen,
  CallbackEditScreen,
  CallbacksScreen,
} from '@app/features/callbacks';
import {CompanyScreen, HolidaysScreen} from '@app/features/company';
import {
  ContactDetailScreen,
  CustomerDetailScreen,
} from '@app/features/customer-detail';
import {
  ContactCreateScreen,
  ContactEditScreen,
  CustomerCreateScreen,
  CustomerEditScreen,
} from '@app/features/customers';
import {DispatchSettingsScreen} from '@app/features/dispatch';
import {TicketsAtRiskScreen} from '@app/features/home';
import {
  NotificationSettingsScreen,
  NotificationsScreen,
} from '@app/features/notifications';
import {PlanScreen} from '@app/features/plans';
import {
  RecurringCreateScreen,
  RecurringEditScreen,
  RecurringTicketsScreen,
} from '@app/features/recurring';
import {SearchScreen} from '@app/features/search';
import {SlaSettingsScreen} from '@app/features/sla';
import {
  DepartmentsScreen,
  RolesScreen,
  TeamScreen,
  UserDetailScreen,
  UserEditScreen,
  UserInviteScreen,
} from '@app/features/organisation';
import {ImageViewerScreen} from '@app/features/attachments';
import {
  CannedRepliesScreen,
  MailboxCreateScreen,
  MailboxEditScreen,
  MailboxesScreen,
  SignatureScreen,
} from '@app/features/mail';
import {ProfileScreen, SettingsScreen} from '@app/features/settings';
import {SyncScreen} from '@app/features/sync';
import {TaskScreen} from '@app/features/tasks';
import {
  TicketCreateScreen,
  TicketDetailScreen,
  TicketEditScreen,
} from '@app/features/tickets';
import {
  CategoriesScreen,
  CategoryCreateScreen,
  CategoryEditScreen,
  StatusCreateScreen,
  StatusEditScreen,
  WorkflowScreen,
} from '@app/features/workflow';
import {PermissionGate} from './PermissionGate';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Remounts a screen that is navigated to another record. `getId` would reorder the native stack instead. */
function keyByParams({
  route,
  children,
}: {
  route: {params?: object};
  children: ReactElement;
}): ReactElement {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

export function AppNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="TicketDetail"
        component={TicketDetailScreen}
        layout={keyByParams}
      />
      <Stack.Screen name="TicketCreate" component={TicketCreateScreen} />
      <Stack.Screen
        name="TicketEdit"
        component={TicketEditScreen}
        layout={keyByParams}
      />
      <Stack.Screen name="Task" component={TaskScreen} layout={keyByParams} />
      <Stack.Group
        screenLayout={({children}) => (
          <PermissionGate
            permission="manageRecurringTickets"
            titleKey="recurring.title">
            {children}
          </PermissionGate>
        )}>
        <Stack.Screen
          name="RecurringTickets"
          component={RecurringTicketsScreen}
        />
        <Stack.Screen
          name="RecurringCreate"
          component={RecurringCreateScreen}
        />
        <Stack.Screen
          name="RecurringEdit"
          component={RecurringEditScreen}
          layout={keyByParams}
        />
      </Stack.Group>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="TicketsAtRisk" component={TicketsAtRiskScreen} />
      <Stack.Screen name="CustomerCreate" component={CustomerCreateScreen} />
      <Stack.Screen
        name="CustomerEdit"
        component={CustomerEditScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="ContactDetail"
        component={ContactDetailScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="ContactCreate"
        component={ContactCreateScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="ContactEdit"
        component={ContactEditScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="CustomerDetail"
        component={CustomerDetailScreen}
        layout={keyByParams}
      />
      <Stack.Screen name="Callbacks" component={CallbacksScreen} />
      <Stack.Screen name="CallbackCreate" component={CallbackCreateScreen} />
      <Stack.Screen
        name="CallbackDetail"
        component={CallbackDetailScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="CallbackEdit"
        component={CallbackEditScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="CallbackConvert"
        component={CallbackConvertScreen}
        layout={keyByParams}
      />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="UserInvite" component={UserInviteScreen} />
      <Stack.Screen
        name="UserDetail"
        component={UserDetailScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="UserEdit"
        component={UserEditScreen}
        layout={keyByParams}
      />
      <Stack.Screen name="Departments" component={DepartmentsScreen} />
      <Stack.Screen name="Roles" component={RolesScreen} />
      <Stack.Screen name="Mailboxes" component={MailboxesScreen} />
      <Stack.Screen
        name="MailboxCreate"
        component={MailboxCreateScreen}
        layout={keyByParams}
      />
      <Stack.Screen
        name="MailboxEdit"
        component={MailboxEditScreen}
        layout={keyByParams}
      />
      <Stack.Screen name="CannedReplies" component={CannedRepliesScreen} />
      <Stack.Screen name="Signature" component={SignatureScreen} />
      <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Group
        screenLayout={({children}) => (
          <PermissionGate permission="manageWorkflow" titleKey="settings.title">
            {children}
          </PermissionGate>
        )}>
        <Stack.Screen name="Workflow" component={WorkflowScreen} />
        <Stack.Screen name="StatusCreate" component={StatusCreateScreen} />
        <Stack.Screen
          name="StatusEdit"
          component={StatusEditScreen}
          layout={keyByParams}
        />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="SlaSettings" component={SlaSettingsScreen} />
        <Stack.Screen
          name="DispatchSettings"
          component={DispatchSettingsScreen}
        />
        <Stack.Screen name="CategoryCreate" component={CategoryCreateScreen} />
        <Stack.Screen
          name="CategoryEdit"
          component={CategoryEditScreen}
          layout={keyByParams}
        />
      </Stack.Group>
      <Stack.Group
        screenLayout={({children}) => (
          <PermissionGate permission="manageCompany" titleKey="settings.title">
            {children}
          </PermissionGate>
        )}>
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Holidays" component={HolidaysScreen} />
      </Stack.Group>
      <Stack.Group
        screenLayout={({children}) => (
          <PermissionGate permission="readAuditLog" titleKey="audit.title">
            {children}
          </PermissionGate>
        )}>
        <Stack.Screen
          name="AuditLog"
          component={AuditLogScreen}
          layout={keyByParams}
        />
        <Stack.Screen
          name="AuditEntry"
          component={AuditEntryScreen}
          layout={keyByParams}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
