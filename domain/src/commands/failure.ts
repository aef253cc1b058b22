import type {PaidPlan} from '../access/plans';

/** A business rule that a command can violate. The app has one message for each. */
export type Rule =
  | 'addressAlreadyInvited'
  | 'addressHasAccount'
  | 'addressIsMailbox'
  | 'assigneeUnavailable'
  | 'callbackAlreadyConverted'
  | 'callbackCustomerFixed'
  | 'contactArchived'
  | 'contactHasNoEmail'
  | 'portalAccessActive'
  | 'portalReadOnly'
  | 'ticketAlreadyRated'
  | 'ticketNotClosed'
  | 'categoryNameInUse'
  | 'checklistFull'
  | 'mergeAcrossCustomers'
  | 'mergeTargetUnavailable'
  | 'ticketCustomerFixed'
  | 'ticketIsSpam'
  | 'ticketMerged'
  | 'holidayExists'
  | 'statusNameInUse'
  | 'tooManyCategories'
  | 'tooManyHolidays'
  | 'tooManyStatuses'
  | 'workflowChanged'
  | 'departmentCycle'
  | 'departmentHasChildren'
  | 'departmentHasCustomers'
  | 'departmentHasUsers'
  | 'departmentTooLarge'
  | 'lastAdmin'
  | 'roleNotAssignable'
  | 'contactOfOtherCustomer'
  | 'customerNumberInUse'
  | 'mailboxAddressInUse'
  | 'mailboxMissing'
  | 'mailboxPasswordRequired'
  | 'uploadIncomplete'
  | 'mailDomainInUse';

/** Why a command was rejected. Repeating the command unchanged gives the same result. */
export type Failure =
  | {kind: 'permissionDenied'}
  | {kind: 'planRequired'; plan: PaidPlan}
  | {kind: 'readOnly'}
  | {kind: 'notFound'}
  | {kind: 'alreadyExists'}
  | {kind: 'invalidInput'; fields: string[]}
  | {kind: 'invalidTransition'; fromName: string; toName: string}
  | {
      kind: 'invalidWorkflow';
      reason: 'noOpenStatus' | 'noClosedStatus' | 'deadEnd';
      statusName: string;
    }
  | {kind: 'ruleViolated'; rule: Rule}
  | {kind: 'commandExpired'}
  | {kind: 'unsupportedCommand'}
  | {kind: 'internal'};

export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(`Command rejected: ${JSON.stringify(failure)}`);
  }
}

export function assertRule(
  rule: Rule,
  isSatisfied: boolean,
): asserts isSatisfied {
  if (!isSatisfied) throw new FailureError({kind: 'ruleViolated', rule});
}
