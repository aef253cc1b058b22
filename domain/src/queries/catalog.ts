import {attachmentQueries} from '../attachments/queries';
import {auditQueries} from '../audit/queries';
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
import {ticketQueries} from '../tickets/queries';
import {triageQueries} from '../triage/queries';
import {workflowQueries} from '../workflow/queries';
import type {QueryDefinition} from './queryDefinition';

/** Every query of the app and the server. Run `npm run indexes` after changing one. */
export const queryCatalog: QueryDefinition[] = [
  attachmentQueries,
  auditQueries,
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
  ticketQueries,
  triageQueries,
  workflowQueries,
].flatMap(queries => Object.values<QueryDefinition>(queries));
