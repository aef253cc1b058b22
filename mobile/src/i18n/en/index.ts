import attachments from './attachments.json';
import audit from './audit.json';
import auth from './auth.json';
import calendar from './calendar.json';
import callbacks from './callbacks.json';
import common from './common.json';
import company from './company.json';
import customers from './customers.json';
import devicePermissions from './devicePermissions.json';
import dispatch from './dispatch.json';
import errors from './errors.json';
import failures from './failures.json';
import home from './home.json';
import mail from './mail.json';
import more from './more.json';
import navigation from './navigation.json';
import organisation from './organisation.json';
import notifications from './notifications.json';
import plans from './plans.json';
import permissions from './permissions.json';
import portal from './portal.json';
import records from './records.json';
import recurring from './recurring.json';
import search from './search.json';
import settings from './settings.json';
import sla from './sla.json';
import sync from './sync.json';
import tasks from './tasks.json';
import tickets from './tickets.json';
import time from './time.json';
import triage from './triage.json';
import validation from './validation.json';
import workflow from './workflow.json';
import type {de} from '../de';

export const en: typeof de = {
  attachments,
  audit,
  auth,
  calendar,
  callbacks,
  common,
  company,
  customers,
  devicePermissions,
  dispatch,
  errors,
  failures,
  home,
  mail,
  more,
  navigation,
  organisation,
  notifications,
  plans,
  permissions,
  portal,
  records,
  recurring,
  search,
  settings,
  sla,
  sync,
  tasks,
  tickets,
  time,
  triage,
  validation,
  workflow,
};
