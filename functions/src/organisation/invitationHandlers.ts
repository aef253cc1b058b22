import {
  assertRule,
  buildQuery,
  DAY_MS,
  FailureError,
  INVITATION_VALIDITY_DAYS,
  organisationQueries,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {queueMail} from '../outbox/outbox';
import type {RecordTransaction} from '../records/RecordTransaction';
import {buildInvitationMail} from './invitationMail';
import {deleteInvitation, findAddressViolation} from './invitations';

const VALIDITY_MS = INVITATION_VALIDITY_DAYS * DAY_MS;

async function assertAddressAvailable(
  records: RecordTransaction,
  email: string,
): Promise<void> {
  const rule = await findAddressViolation(records, email);
  if (rule) throw new FailureError({kind: 'ruleViolated', rule});
}

const inviteUser: CommandHandler<'inviteUser'> = async (context, payload) => {
  const {records, caller, tenant} = context;
  const {id, email, departmentId, customerId} = payload;
  const [invitations] = await Promise.all([
    records.listAll(
      buildQuery(organisationQueries.invitationMatches, {equals: {email}}),
    ),
    assertAddressAvailable(records, email),
    context.getVisibleOrNull('departments', departmentId),
    context.getVisibleOrNull('customers', customerId),
  ]);
  assertRule('addressAlreadyInvited', invitations.length === 0);
  const invitation = records.create('invitations', {
    ...payload,
    inviterName: caller.name,
    expiresAt: records.now + VALIDITY_MS,
  });
  records.create('invitationAddresses', {id, email});
  queueMail(records, buildInvitationMail(invitation, tenant));
};

const resendInvitation: CommandHandler<'resendInvitation'> = async (
  {records, caller, tenant},
  {id},
) => {
  const invitation = await records.get('invitations', id);
  await assertAddressAvailable(records, invitation.email);
  const renewed = records.update('invitations', invitation, {
    inviterName: caller.name,
    expiresAt: records.now + VALIDITY_MS,
  });
  queueMail(records, buildInvitationMail(renewed, tenant));
};

const withdrawInvitation: CommandHandler<'withdrawInvitation'> = async (
  {records},
  {id},
) => deleteInvitation(records, await records.get('invitations', id));

export const invitationHandlers = {
  inviteUser,
  resendInvitation,
  withdrawInvitation,
};
