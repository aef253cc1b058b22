import {
  INVITATION_VALIDITY_DAYS,
  type Invitation,
  type Tenant,
} from '@servitakt/domain';
import type {OutgoingMail} from '../integrations/smtp/mailSender';

export function buildInvitationMail(
  {email, name, inviterName}: Invitation,
  {name: companyName, language}: Tenant,
): OutgoingMail {
  if (language === 'de') {
    return {
      to: email,
      subject: `Einladung von ${companyName} zu Servitakt`,
      text: [
        `Guten Tag ${name},`,
        `${inviterName} lädt Sie zu ${companyName} in Servitakt ein.`,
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
      `${inviterName} invites you to join ${companyName} in Servitakt.`,
      `Open the Servitakt app, tap “I was invited” and choose a password for ${email}. You can then accept or decline the invitation.`,
      `The invitation is valid for ${INVITATION_VALIDITY_DAYS} days. If you did not expect it, there is nothing to do.`,
    ].join('\n\n'),
  };
}
