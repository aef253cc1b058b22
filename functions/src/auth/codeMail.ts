import {CODE_VALIDITY_MINUTES, type Language} from '@servitakt/domain';
import type {OutgoingMail} from '../integrations/smtp/mailSender';

export function buildCodeMail(
  to: string,
  code: string,
  language: Language,
): OutgoingMail {
  if (language === 'de') {
    return {
      to,
      subject: 'Ihr Anmeldecode für Servitakt',
      text: [
        `Ihr Anmeldecode lautet: ${code}`,
        `Er gilt ${CODE_VALIDITY_MINUTES} Minuten und nur einmal. Geben Sie ihn nicht weiter.`,
        'Sie haben sich nicht angemeldet? Dann kennt jemand Ihr Passwort. Setzen Sie es bitte in der App zurück.',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: 'Your Servitakt sign-in code',
    text: [
      `Your sign-in code is: ${code}`,
      `It works once, for ${CODE_VALIDITY_MINUTES} minutes. Do not share it.`,
      'Was this not you? Then someone knows your password. Please reset it in the app.',
    ].join('\n\n'),
  };
}
