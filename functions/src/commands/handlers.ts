import type {CommandType} from '@servitakt/domain';
import {attachmentHandlers} from '../attachments/handlers';
import {categoryHandlers} from '../categories/handlers';
import {companyHandlers} from '../company/handlers';
import {customerHandlers} from '../customers/handlers';
import {dispatchHandlers} from '../dispatch/handlers';
import {mailHandlers} from '../mail/handlers';
import {planHandlers} from '../plans/handlers';
import {organisationHandlers} from '../organisation/handlers';
import {slaHandlers} from '../sla/handlers';
import {ticketHandlers} from '../tickets/handlers';
import {workflowHandlers} from '../workflow/handlers';
import type {CommandHandler} from './CommandContext';

export const commandHandlers: {[Type in CommandType]: CommandHandler<Type>} = {
  ...attachmentHandlers,
  ...categoryHandlers,
  ...companyHandlers,
  ...customerHandlers,
  ...dispatchHandlers,
  ...mailHandlers,
  ...planHandlers,
  ...organisationHandlers,
  ...slaHandlers,
  ...ticketHandlers,
  ...workflowHandlers,
};
