import {
  buildQuery,
  callbackQueries,
  deriveCallbackCustomer,
  getCallbackLabel,
  historyQueries,
} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';

/** Copies a customer's name to its callbacks. */
export const callbackCustomerStep = defineJobStep(
  customerId => buildQuery(callbackQueries.byCustomer, {equals: {customerId}}),
  async (records, callback, customerId) => {
    const customer = await records.get('customers', customerId);
    records.update('callbacks', callback, deriveCallbackCustomer(customer));
  },
);

/** Copies a callback's customer and label to its row in the customer history. */
export const callbackEventStep = defineJobStep(
  subjectId => buildQuery(historyQueries.eventsByRecord, {equals: {subjectId}}),
  async (records, event, callbackId) => {
    const callback = await records.get('callbacks', callbackId);
    records.update('customerEvents', event, {
      customerId: callback.customerId,
      departmentId: callback.departmentId,
      title: getCallbackLabel(callback),
    });
  },
);
