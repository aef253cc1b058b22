import type {CommandType} from '@servitakt/domain';
import {attachmentHandlers} from '../attachments/handlers';
import {callbackHandlers} from '../callbacks/handlers';
import {categoryHandlers} from '../categories/handlers';
import {companyHandlers} from '../company/handlers';
import {customerHandlers} from '../customers/handlers';
import {dispatchHandlers} from '../dispatch/handlers';
import {mailHandlers} from '../mail/handlers';
import {planHandlers} from '../plans/handlers';
import {organisationHandlers} from '../organisation/handlers';
import {recurringHandlers} from '../recurring/handlers';
import {slaHandlers} from '../sla/handlers';
import {taskHandlers} from '../tasks/handlers';
import {portalHandlers} from '../portal/handlers';
import {ticketHandlers} from '../tickets/handlers';
import {triageHandlers} from '../triage/handlers';
import {workflowHandlers} from '../workflow/handlers';
import type {CommandHandler} from './CommandContext';

export const commandHandlers: {[Type in CommandType]: CommandHandler<Type>} = {
  ...attachmentHandlers,
  ...callbackHandlers,
  ...categoryHandlers,
  ...companyHandlers,
  ...customerHandlers,
  ...dispatchHandlers,
  ...mailHandlers,
  ...planHandlers,
  ...organisationHandlers,
  ...slaHandlers,
  ...recurringHandlers,
  ...taskHandlers,
  ...portalHandlers,
  ...ticketHandlers,
  ...triageHandlers,
  ...workflowHandlers,
};
