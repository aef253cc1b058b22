import {
  getVisibleDepartmentIds,
  isInvitationExpired,
  type CodeFailure,
  type Invitation,
  type InvitationAnswer,
  type InvitationAnswerResult,
  type User,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {addTenantUser} from '../organisation/addTenantUser';
import {
  deleteInvitation,
  findAddressViolation,
} from '../organisation/invitations';
import {listDepartments} from '../organisation/readOrganisation';
import {getActiveFields, updateInvitedAccess} from '../portal/accessStatus';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {checkCode, consumeCode, type CodeSubject} from './codeChallenge';
import {listInvitations} from './invitationOffers';
import type {PasswordSession} from './session';
import {createSessionToken} from './signIn';

const NOT_FOUND: CodeFailure = {kind: 'invitationNotFound'};

/** Returns null if the invitation has been withdrawn, has expired, or its address has been taken since. */
async function findAnswerableInvitation(
  records: RecordTransaction,
  userId: string,
  invitationId: string,
): Promise<Invitation | null> {
  const [invitation, account] = await Promise.all([
    records.find('invitations', invitationId),
    records.find('accounts', userId),
  ]);
  if (!invitation || account || isInvitationExpired(invitation, records.now))
    return null;
  return (await findAddressViolation(records, invitation.email))
    ? null
    : invitation;
}

export async function addInvitedUser(
  records: RecordTransaction,
  userId: string,
  invitation: Invitation,
): Promise<User> {
  const {name, email, role, departmentId, customerId} = invitation;
  await updateInvitedAccess(records, invitation, getActiveFields(userId));
  return addTenantUser(records, {
    id: userId,
    name,
    email,
    role,
    departmentId,
    customerId,
    visibleDepartmentIds: getVisibleDepartmentIds(
      invitation,
      await listDepartments(records),
    ),
  });
}

/** Accepting consumes the code. Declining keeps it for another invitation or a registration. */
export async function answerInvitation(
  dependencies: Dependencies,
  {userId, authEmail: email}: PasswordSession,
  {code, invitationId, isAccepted}: InvitationAnswer,
): Promise<InvitationAnswerResult> {
  const {firestore} = dependencies;
  const invitations = await listInvitations(firestore, email);
  const tenantId = invitations.find(({id}) => id === invitationId)?.tenantId;
  if (!tenantId) return {isSuccess: false, failure: NOT_FOUND};

  const subject: CodeSubject = {userId, email, purpose: 'signIn'};
  const verifyCode = isAccepted ? consumeCode : checkCode;
  const failure = await firestore.runTransaction(transaction =>
    verifyCode(dependencies, transaction, subject, code),
  );
  if (failure) return {isSuccess: false, failure};

  const outcome = await runAuditedTransaction(
    dependencies,
    {tenantId, cause: isAccepted ? 'acceptInvitation' : 'declineInvitation'},
    async records => {
      const invitation = await findAnswerableInvitation(
        records,
        userId,
        invitationId,
      );
      if (!invitation) return null;
      records.actor = {id: userId, name: invitation.name};
      await deleteInvitation(records, invitation);
      return {
        user: isAccepted
          ? await addInvitedUser(records, userId, invitation)
          : null,
      };
    },
  );
  if (!outcome) return {isSuccess: false, failure: NOT_FOUND};
  return {
    isSuccess: true,
    customToken:
      outcome.user && (await createSessionToken(dependencies, outcome.user)),
  };
}
