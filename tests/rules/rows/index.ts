import type {Rows} from '../row';
import {attachmentRows} from './attachments';
import {auditRows} from './audit';
import {authRows} from './auth';
import {backgroundRows} from './background';
import {commandRows} from './commands';
import {customerRows} from './customers';
import {dispatchRows} from './dispatch';
import {mailRows} from './mail';
import {notificationRows} from './notifications';
import {organisationRows} from './organisation';
import {portalRows} from './portal';
import {tenantRows} from './tenants';
import {ticketRows} from './tickets';
import {triageRows} from './triage';
import {workflowRows} from './workflow';

export const rowsByCollection: Rows = {
  ...attachmentRows,
  ...auditRows,
  ...authRows,
  ...backgroundRows,
  ...commandRows,
  ...customerRows,
  ...dispatchRows,
  ...mailRows,
  ...notificationRows,
  ...organisationRows,
  ...portalRows,
  ...tenantRows,
  ...ticketRows,
  ...triageRows,
  ...workflowRows,
};
