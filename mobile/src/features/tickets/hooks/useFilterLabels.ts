import type {TicketFilter} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {useRecord} from '@app/sync';

export const FILTER_FIELDS = [
  'statusId',
  'priority',
  'assigneeId',
  'customerId',
] as const;
export type FilterField = (typeof FILTER_FIELDS)[number];

type FlagField = 'hasFollowUp' | 'isSpam';

/** Names the chosen value of each filter. An unused filter is undefined. */
export function useFilterLabels({
  statusId,
  priority,
  assigneeId,
  customerId,
  hasFollowUp,
  isSpam,
}: TicketFilter): Record<FilterField | FlagField, string | undefined> {
  const {t} = useTranslation();
  const status = useRecord('workflowStatuses', statusId ?? null).record;
  const assignee = useRecord('users', assigneeId ?? null).record;
  const customer = useRecord('customers', customerId ?? null).record;
  return {
    statusId: status?.name,
    priority: priority && t(`tickets.priorities.${priority}`),
    assigneeId: assigneeId === null ? t('tickets.unassigned') : assignee?.name,
    customerId: customerId === null ? t('tickets.noCustomer') : customer?.name,
    hasFollowUp: hasFollowUp ? t('triage.followUp') : undefined,
    isSpam: isSpam ? t('triage.spam') : undefined,
  };
}
