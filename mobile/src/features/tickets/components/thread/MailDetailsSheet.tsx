import type {MailEntry} from '@servitakt/domain';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {ValueRow} from '@app/components/list-row';
import {Sheet} from '@app/components/sheet';
import {useOpenAttachment} from '@app/features/attachments';
import {useFormat} from '@app/i18n/useFormat';

export function MailDetailsSheet({
  entry,
  onClose,
}: {
  entry: MailEntry;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {openAttachment, isOpening} = useOpenAttachment();
  const {original} = entry;
  const headers = [
    {field: 'subject', value: entry.subject},
    {field: 'from', value: entry.from},
    {field: 'replyTo', value: entry.replyTo},
    {field: 'to', value: entry.to.join(', ')},
    {field: 'cc', value: entry.cc.join(', ')},
  ] as const;
  return (
    <Sheet
      title={t('common.email')}
      subtitle={formatDateTime(entry.receivedAt)}
      onClose={onClose}>
      <View>
        {headers
          .filter(({value}) => value)
          .map(({field, value}) => (
            <ValueRow key={field} label={t(`records.fields.${field}`)}>
              {value}
            </ValueRow>
          ))}
      </View>
      {original && (
        <Button
          label={t('tickets.openOriginal')}
          icon={Share}
          variant="secondary"
          isBusy={isOpening}
          onPress={() => openAttachment(original)}
        />
      )}
    </Sheet>
  );
}
