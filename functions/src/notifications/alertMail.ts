import {
  getNotificationPath,
  getTicketLabel,
  type Language,
  type NotificationContent,
  type UserNotification,
} from '@servitakt/domain';
import type {OutgoingMail} from '../integrations/smtp/mailSender';

type Texts = Record<Language, string>;

const LINK_LABEL: Texts = {de: 'In der App öffnen', en: 'Open in the app'};

const FOOTER: Texts = {
  de: 'Welche E-Mails Sie erhalten, wählen Sie in Servitakt unter Einstellungen → Mitteilungen.',
  en: 'Choose which emails you get in Servitakt under Settings → Notifications.',
};

function formatDay(instant: number, locale: string): string {
  return new Date(instant).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'Europe/Berlin',
  });
}

function buildHeadline(content: NotificationContent): Texts {
  switch (content.kind) {
    case 'ticketAssigned':
      return content.authorName === null
        ? {
            de: 'Ihnen wurde ein Ticket zugewiesen',
            en: 'A ticket was assigned to you',
          }
        : {
            de: `${content.authorName} hat Ihnen ein Ticket zugewiesen`,
            en: `${content.authorName} assigned you a ticket`,
          };
    case 'customerReplied':
      return {
        de: `${content.authorName} hat geantwortet`,
        en: `${content.authorName} replied`,
      };
    case 'followUpDue':
      return {de: 'Wiedervorlage ist fällig', en: 'A follow-up is due'};
    case 'mailBounced':
      return {
        de: 'Eine E-Mail wurde nicht zugestellt',
        en: 'An email was not delivered',
      };
    case 'noteAdded':
      return {
        de: `${content.authorName} hat eine Notiz geschrieben`,
        en: `${content.authorName} added a note`,
      };
    case 'slaBreached':
      return content.clock === 'response'
        ? {
            de: 'Die Reaktionszeit ist überschritten',
            en: 'The response is overdue',
          }
        : {
            de: 'Die Lösungszeit ist überschritten',
            en: 'The resolution is overdue',
          };
    case 'dispatchFailed':
      return {
        de: 'Für ein Ticket kommt niemand infrage',
        en: 'Nobody is eligible for a ticket',
      };
    case 'ticketUnassigned':
      return {
        de: 'Ein wieder geöffnetes Ticket ist niemandem zugewiesen',
        en: 'A reopened ticket has no assignee',
      };
    case 'trialEnding':
      return {
        de: `Ihre Testphase endet am ${formatDay(content.trialEndsAt, 'de-DE')}`,
        en: `Your trial ends on ${formatDay(content.trialEndsAt, 'en-GB')}`,
      };
    case 'callbackRequested':
      return {
        de: `${content.authorName} bittet um Rückruf`,
        en: `${content.authorName} asks for a callback`,
      };
    case 'trialEnded':
      return {de: 'Ihre Testphase ist abgelaufen', en: 'Your trial has ended'};
  }
}

const PLAN_HINT: Texts = {
  de: 'Nach der Testphase bleiben alle Daten lesbar. Wählen Sie einen Tarif, um weiter Änderungen vorzunehmen.',
  en: 'All data stays readable after the trial. Choose a plan to keep making changes.',
};

export function buildAlertMail(
  to: string,
  notification: UserNotification,
  language: Language,
): OutgoingMail {
  const {content} = notification;
  const headline = buildHeadline(content)[language];
  const ticketLabel = 'ticketTitle' in content ? getTicketLabel(content) : null;
  return {
    to,
    subject: ticketLabel ? `${headline}: ${ticketLabel}` : headline,
    text: [
      `${headline}.`,
      ticketLabel ??
        ('customerName' in content
          ? content.customerName
          : PLAN_HINT[language]),
      `${LINK_LABEL[language]}: servitakt://${getNotificationPath(notification)}`,
      FOOTER[language],
    ].join('\n\n'),
  };
}
