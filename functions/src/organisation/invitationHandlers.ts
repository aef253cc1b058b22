import {
  assertRule,
  buildQuery,
  DAY_MS,
  FailureError,
  INVITATION_VALIDITY_DAYS,
  organisationQueries,
  type Draft,
  type Invitation,
} from '@servitakt/domain';
import type {CommandContext, CommandHandler} from '../commands/CommandContext';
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

export async function createInvitation(
  {records, caller, tenant}: CommandContext,
  fields: Omit<Draft<Invitation>, 'inviterName' | 'expiresAt'>,
): Promise<Invitation> {
  const {id, email} = fields;
  const [matches] = await Promise.all([
    records.listAll(
      buildQuery(organisationQueries.invitationMatches, {equals: {email}}),
    ),
    assertAddressAvailable(records, email),
  ]);
  // A list does not see that this transaction has deleted a contact's earlier invitation.
  const invitations = await Promise.all(
    matches.map(match => records.find('invitations', match.id)),
  );
  assertRule('addressAlreadyInvited', !invitations.some(Boolean));
  const invitation = records.create('invitations', {
    ...fields,
    inviterName: caller.name,
    expiresAt: records.now + VALIDITY_MS,
  });
  records.create('invitationAddresses', {id, email});
  queueMail(records, buildInvitationMail(invitation, tenant));
  return invitation;
}

const inviteUser: CommandHandler<'inviteUser'> = async (context, payload) => {
  await context.getVisibleOrNull('departments', payload.departmentId);
  await createInvitation(context, {
    ...payload,
    customerId: null,
    contactId: null,
  });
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
