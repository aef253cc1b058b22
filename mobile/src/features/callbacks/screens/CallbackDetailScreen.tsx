import {getCallbackLabel} from '@servitakt/domain';
import Building from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@app/components/bottom-bar';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {IconButton} from '@app/components/icon-button';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {Text} from '@app/components/text';
import {useOpenLink} from '@app/hooks/useOpenLink';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {CallbackChips} from '../components/callback-card';
import {useCallbackCommands} from '../hooks/useCallbackCommands';

function TextSection({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactElement | null {
  if (text === '') return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

export function CallbackDetailScreen({
  navigation,
  route,
}: ScreenProps<'CallbackDetail'>): ReactElement {
  const {t} = useTranslation();
  const {callPhone} = useOpenLink();
  const {setDone} = useCallbackCommands();
  const {callbackId} = route.params;
  const state = useRecord('callbacks', callbackId);
  const callback = state.record;
  const title = t('callbacks.callback');
  if (!callback) return <MissingRecordScreen title={title} state={state} />;

  const {phone, customerId, customerName, ticketId, done} = callback;
  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon={Pencil}
          label={t('callbacks.edit')}
          onPress={() => navigation.navigate('CallbackEdit', {callbackId})}
        />
      }>
      <ScrollBody>
        <Card>
          <Text variant="title" role="heading" selectable>
            {getCallbackLabel(callback)}
          </Text>
          <CallbackChips callback={callback} />
        </Card>
        <Button
          label={t('callbacks.callName', {name: phone})}
          icon={Phone}
          variant="accent"
          onPress={() => callPhone(phone)}
        />
        <RowGroup>
          {customerId && customerName && (
            <ListRow
              leading={<IconTile icon={Building} tone="progress" />}
              title={customerName}
              onPress={() =>
                navigation.navigate('CustomerDetail', {customerId})
              }
            />
          )}
          <ListRow
            leading={<IconTile icon={Ticket} tone="info" />}
            title={t(ticketId ? 'callbacks.openTicket' : 'callbacks.convert')}
            onPress={() =>
              ticketId
                ? navigation.navigate('TicketDetail', {ticketId})
                : navigation.navigate('CallbackConvert', {callbackId})
            }
          />
        </RowGroup>
        <TextSection title={t('records.fields.topic')} text={callback.topic} />
        <TextSection title={t('tickets.internalNote')} text={callback.note} />
      </ScrollBody>
      <BottomBar>
        <Button
          label={t(done ? 'callbacks.reopen' : 'callbacks.markDone')}
          icon={done ? Undo : Check}
          variant={done ? 'secondary' : 'primary'}
          onPress={() => void setDone(callback, !done)}
        />
      </BottomBar>
    </Screen>
  );
}
