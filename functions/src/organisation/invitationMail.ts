import {
  INVITATION_VALIDITY_DAYS,
  type Invitation,
  type Tenant,
} from '@servitakt/domain';
import type {OutgoingMail} from '../integrations/smtp/mailSender';

export function buildInvitationMail(
  {email, name, inviterName, role}: Invitation,
  {name: companyName, language}: Tenant,
): OutgoingMail {
  if (language === 'de') {
    return {
      to: email,
      subject: `Einladung von ${companyName} zu Servitakt`,
      text: [
        `Guten Tag ${name},`,
        role === 'portal'
          ? `${inviterName} lädt Sie in das Kundenportal von ${companyName} ein. Dort melden Sie Störungen, verfolgen Ihre Tickets und bitten um Rückruf.`
          : `${inviterName} lädt Sie zu ${companyName} in Servitakt ein.`,
        `Öffnen Sie die App Servitakt, tippen Sie auf „Ich wurde eingeladen“ und legen Sie für ${email} ein Passwort fest. Danach können Sie die Einladung annehmen oder ablehnen.`,
        `Die Einladung gilt ${INVITATION_VALIDITY_DAYS} Tage. Wenn Sie sie nicht erwartet haben, müssen Sie nichts tun.`,
      ].join('\n\n'),
    };
  }
  return {
    to: email,
    subject: `${companyName} invites you to Servitakt`,
    text: [
      `Hello ${name},`,
      role === 'portal'
        ? `${inviterName} invites you to the customer portal of ${companyName}. There you report problems, follow your tickets and request callbacks.`
        : `${inviterName} invites you to join ${companyName} in Servitakt.`,
      `Open the Servitakt app, tap “I was invited” and choose a password for ${email}. You can then accept or decline the invitation.`,
      `The invitation is valid for ${INVITATION_VALIDITY_DAYS} days. If you did not expect it, there is nothing to do.`,
    ].join('\n\n'),
  };
}
