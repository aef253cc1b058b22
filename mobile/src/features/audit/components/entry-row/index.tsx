import {useNavigation} from '@react-navigation/native';
import type {AuditEntry} from '@servitakt/domain';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {IconTile} from '@app/components/icon-tile';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {getFieldLabel} from '@app/features/records';
import {useFormat} from '@app/i18n/useFormat';
import {describeAction, listFieldChanges} from '../../describeEntry';
import {useEntrySubject} from '../../hooks/useEntrySubject';
import {styles} from './styles';

export function ActorAvatar({name}: {name: string | null}): ReactElement {
  return name ? (
    <Avatar name={name} size={38} />
  ) : (
    <IconTile icon={Zap} tone="neutral" />
  );
}

export function EntryRow({entry}: {entry: AuditEntry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormat();
  const subject = useEntrySubject(entry);
  const changedLabels =
    entry.action === 'update'
      ? listFieldChanges(entry).map(({field}) => getFieldLabel(t, field))
      : [];

  return (
    <Touchable
      onPress={() => navigation.navigate('AuditEntry', {entryId: entry.id})}>
      <Card style={styles.card}>
        <ActorAvatar name={entry.userName} />
        <View style={styles.texts}>
          <Row>
            <Text variant="strong" numberOfLines={2} style={styles.texts}>
              {describeAction(t, entry)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatTime(entry.at)}
            </Text>
          </Row>
          <Text numberOfLines={1}>{subject.name}</Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {[entry.userName ?? t('audit.system'), changedLabels.join(', ')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}
