import {useNavigation, useRoute} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline, useQueueEntries} from '@app/sync';
import {groupProblems, isQueued} from '@app/sync/queueEntry';
import {useTheme} from '@app/theme';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {styles} from './styles';

/** Appears below the header while the device is offline or a write needs the user's decision. */
export function SyncStrip(): ReactElement | null {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const isOnline = useIsOnline();
  const entries = useQueueEntries();
  const problemCount = groupProblems(entries).length;
  if (isSyncScreen || (isOnline && problemCount === 0)) return null;

  const queuedCount = entries.filter(isQueued).length;
  const offlineMessage =
    queuedCount > 0
      ? t('sync.offlineWaiting', {count: queuedCount})
      : t('sync.offline');
  const {background, text} = isOnline ? tones.danger : tones.warning;
  const Icon = isOnline ? TriangleAlert : CloudOff;
  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      hitSlop={3}
      style={[styles.strip, {backgroundColor: background}]}>
      <Icon size={17} color={text} />
      <Text variant="caption" style={[styles.message, {color: text}]}>
        {isOnline
          ? t('sync.problemCount', {count: problemCount})
          : offlineMessage}
      </Text>
      <Text variant="label" style={{color: text}}>
        {t('sync.view')}
      </Text>
    </Touchable>
  );
}
