import type {CommandType} from '@servitakt/domain';
import {attachmentHandlers} from '../attachments/handlers';
import {categoryHandlers} from '../categories/handlers';
import {companyHandlers} from '../company/handlers';
import {customerHandlers} from '../customers/handlers';
import {mailHandlers} from '../mail/handlers';
import {planHandlers} from '../plans/handlers';
import {organisationHandlers} from '../organisation/handlers';
import {ticketHandlers} from '../tickets/handlers';
import {workflowHandlers} from '../workflow/handlers';
import type {CommandHandler} from './CommandContext';

export const commandHandlers: {[Type in CommandType]: CommandHandler<Type>} = {
  ...attachmentHandlers,
  ...categoryHandlers,
  ...companyHandlers,
  ...customerHandlers,
  ...mailHandlers,
  ...planHandlers,
  ...organisationHandlers,
  ...ticketHandlers,
  ...workflowHandlers,
};
