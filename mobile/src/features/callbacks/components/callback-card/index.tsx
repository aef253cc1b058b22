import {
  getCallbackLabel,
  isCallbackOverdue,
  type Callback,
} from '@servitakt/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@app/components/card';
import {Chip, PendingSyncChip} from '@app/components/chip';
import {IconButton} from '@app/components/icon-button';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useNow} from '@app/hooks/useNow';
import {useOpenLink} from '@app/hooks/useOpenLink';
import {useFormat} from '@app/i18n/useFormat';
import {useStyles} from './styles';

function DueChip({callback}: {callback: Callback}): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const now = useNow();
  const time = formatTimestamp(callback.doneAt ?? callback.dueAt, now);
  if (callback.done)
    return (
      <Chip label={t('callbacks.doneAt', {time})} tone="success" icon={Check} />
    );
  return isCallbackOverdue(callback, now) ? (
    <Chip
      label={t('callbacks.overdueSince', {time})}
      tone="danger"
      icon={TriangleAlert}
    />
  ) : (
    <Chip label={t('callbacks.dueAt', {time})} icon={Clock} />
  );
}

export function CallbackChips({callback}: {callback: Callback}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row isWrapping>
      <DueChip callback={callback} />
      {callback.source === 'portal' && (
        <Chip label={t('callbacks.fromPortal')} tone="info" icon={Smartphone} />
      )}
      <PendingSyncChip recordId={callback.id} />
    </Row>
  );
}

interface Props {
  callback: Callback;
  onPress: () => void;
  onToggleDone: () => void;
}

export function CallbackCard({
  callback,
  onPress,
  onToggleDone,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {callPhone} = useOpenLink();
  const {customerName, phone, topic, note, done} = callback;
  const name = getCallbackLabel(callback);
  const caption = [customerName, phone]
    .filter(part => part && part !== name)
    .join(' · ');
  const summary = topic || note;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <View>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          {caption !== '' && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {caption}
            </Text>
          )}
        </View>
        {summary !== '' && <Text numberOfLines={2}>{summary}</Text>}
        <CallbackChips callback={callback} />
      </Touchable>
      <View style={styles.actions}>
        <View style={styles.action}>
          <IconButton
            icon={Phone}
            color="text"
            label={t('callbacks.callName', {name})}
            onPress={() => callPhone(phone)}
          />
        </View>
        <View style={styles.action}>
          <IconButton
            icon={done ? Undo : Check}
            color="text"
            label={`${t(done ? 'callbacks.reopen' : 'callbacks.markDone')}: ${name}`}
            onPress={onToggleDone}
          />
        </View>
      </View>
    </Card>
  );
}
