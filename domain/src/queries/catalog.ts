import {attachmentQueries} from '../attachments/queries';
import {auditQueries} from '../audit/queries';
import {callbackQueries} from '../callbacks/queries';
import {categoryQueries} from '../categories/queries';
import {customerQueries} from '../customers/queries';
import {historyQueries} from '../history/queries';
import {mailQueries} from '../mail/queries';
import {notificationQueries} from '../notifications/queries';
import {organisationQueries} from '../organisation/queries';
import {outboxQueries} from '../outbox/queries';
import {planQueries} from '../plans/queries';
import {recurringQueries} from '../recurring/queries';
import {taskQueries} from '../tasks/queries';
import {portalQueries} from '../portal/queries';
import {ticketQueries} from '../tickets/queries';
import {triageQueries} from '../triage/queries';
import {workflowQueries} from '../workflow/queries';
import type {QueryDefinition} from './queryDefinition';

/** Every query of the app and the server. Run `npm run indexes` after changing one. */
export const queryCatalog: QueryDefinition[] = [
  attachmentQueries,
  auditQueries,
  callbackQueries,
  categoryQueries,
  customerQueries,
  historyQueries,
  mailQueries,
  notificationQueries,
  organisationQueries,
  outboxQueries,
  planQueries,
  recurringQueries,
  taskQueries,
  portalQueries,
  ticketQueries,
  triageQueries,
  workflowQueries,
].flatMap(queries => Object.values<QueryDefinition>(queries));
