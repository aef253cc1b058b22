import {getTicketLabel, type NotificationContent} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@app/i18n/useFormat';

interface Description {
  title: string;
  body: string;
}

export function useDescribeNotification(): (
  content: NotificationContent,
) => Description {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return content => {
    switch (content.kind) {
      case 'ticketAssigned':
      case 'customerReplied':
      case 'noteAdded':
        return {
          title:
            content.authorName === null
              ? t('notifications.titles.autoAssigned')
              : t(`notifications.titles.${content.kind}`, {
                  name: content.authorName,
                }),
          body: getTicketLabel(content),
        };
      case 'slaBreached':
        return {
          title: t(`sla.breaches.${content.clock}`),
          body: getTicketLabel(content),
        };
      case 'mailBounced':
      case 'followUpDue':
      case 'ticketUnassigned':
      case 'dispatchFailed':
        return {
          title: t(`notifications.titles.${content.kind}`),
          body: getTicketLabel(content),
        };
      case 'trialEnding':
        return {
          title: t('notifications.titles.trialEnding', {
            date: formatDate(content.trialEndsAt),
          }),
          body: t('notifications.choosePlan'),
        };
      case 'callbackRequested':
        return {
          title: t('notifications.titles.callbackRequested', {
            name: content.authorName,
          }),
          body: content.customerName,
        };
      case 'trialEnded':
        return {
          title: t('plans.trialEnded'),
          body: t('notifications.choosePlan'),
        };
    }
  };
}
