import type {CommandType} from '@servitakt/domain';
import {customerHandlers} from '../customers/handlers';
import {mailHandlers} from '../mail/handlers';
import {planHandlers} from '../plans/handlers';
import {ticketHandlers} from '../tickets/handlers';
import type {CommandHandler} from './CommandContext';

export const commandHandlers: {[Type in CommandType]: CommandHandler<Type>} = {
  ...customerHandlers,
  ...mailHandlers,
  ...planHandlers,
  ...ticketHandlers,
};
