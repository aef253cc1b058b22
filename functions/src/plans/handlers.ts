import type {CommandHandler} from '../commands/CommandContext';
import {queueMail} from '../outbox/outbox';

/** Records the request and tells the operator, who alone changes `plan`. */
const requestPlan: CommandHandler<'requestPlan'> = (
  {records, tenant, caller, operator},
  {plan},
) => {
  if (plan === tenant.requestedPlan) return Promise.resolve();
  records.update('tenants', tenant, {requestedPlan: plan});
  queueMail(records, {
    to: operator.email,
    subject: `Plan request: ${tenant.name} asks for ${plan}`,
    text: [
      `Company: ${tenant.name}`,
      `Requested by: ${caller.name} <${caller.email}>`,
      `Current plan: ${tenant.plan}${tenant.isReadOnly ? ' (read-only)' : ''}`,
      `Requested plan: ${plan}`,
      '',
      `To apply it: npm run plan:apply -- ${tenant.id} ${plan}`,
    ].join('\n'),
  });
  return Promise.resolve();
};

export const planHandlers = {requestPlan};
