import {departmentHandlers} from './departmentHandlers';
import {invitationHandlers} from './invitationHandlers';
import {userHandlers} from './userHandlers';

export const organisationHandlers = {
  ...departmentHandlers,
  ...invitationHandlers,
  ...userHandlers,
};
