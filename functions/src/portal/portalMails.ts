import type {Language, Tenant, Ticket} from '@servitakt/domain';
import type {OutgoingMail} from '../integrations/smtp/mailSender';

export function buildAccessRestoredMail(
  to: string,
  {name, language}: Tenant,
): OutgoingMail {
  return language === 'de'
    ? {
        to,
        subject: `Ihr Zugang zum Kundenportal von ${name}`,
        text: `${name} hat Ihren Zugang zum Kundenportal wieder freigeschaltet. Melden Sie sich in der App Servitakt mit ${to} und Ihrem bisherigen Passwort an.`,
      }
    : {
        to,
        subject: `Your access to the customer portal of ${name}`,
        text: `${name} has restored your access to the customer portal. Sign in to the Servitakt app with ${to} and your previous password.`,
      };
}

const REPLY_TEXTS = {
  de: {
    headline: 'hat geantwortet',
    footer:
      'Bitte antworten Sie nicht auf diese E-Mail. Die Anhänge und das Antwortfeld finden Sie in der App',
  },
  en: {
    headline: 'replied',
    footer:
      'Please do not answer this email. You find the attachments and the reply field in the app',
  },
};

/** It comes from the product's address, whose inbox no tenant reads. */
export function buildReplyNoticeMail(
  to: string,
  language: Language,
  {tenant, ticket, body}: {tenant: Tenant; ticket: Ticket; body: string},
): OutgoingMail {
  const {headline, footer} = REPLY_TEXTS[language];
  return {
    to,
    subject: `${tenant.name} ${headline}: #${String(ticket.number)} · ${ticket.title}`,
    text: [body, `${footer}: servitakt://tickets/${ticket.id}`]
      .filter(Boolean)
      .join('\n\n'),
  };
}
