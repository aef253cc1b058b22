import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {ValueRow} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {DiscardSheet} from '@app/components/sheet/DiscardSheet';
import {Text} from '@app/components/text';
import {
  FieldValue,
  getFieldLabel,
  isDisplayedField,
} from '@app/features/records';
import {useToggle} from '@app/hooks/useToggle';
import type {ProblemGroup, QueueEntry} from '@app/sync/queueEntry';
import {useSyncClient} from '@app/sync/SyncContext';
import {
  describeProblem,
  describeWrite,
  getEnteredValues,
} from '../../describeEntry';

function EntryValues({entry}: {entry: QueueEntry}): ReactElement {
  const {t} = useTranslation();
  const {state} = entry;
  const rows =
    state.status === 'conflicted'
      ? state.conflicts.flatMap(({field, serverValue, rejectedValue}) => [
          {field, value: serverValue, suffix: ` · ${t('sync.serverValue')}`},
          {field, value: rejectedValue, suffix: ` · ${t('sync.ownValue')}`},
        ])
      : Object.entries(getEnteredValues(entry))
          .filter(([, value]) => value !== null && value !== '')
          .map(([field, value]: [string, unknown]) => ({
            field,
            value,
            suffix: '',
          }));

  return (
    <View>
      {rows.map(
        ({field, value, suffix}) =>
          isDisplayedField(field) && (
            <ValueRow
              key={field + suffix}
              label={getFieldLabel(t, field) + suffix}>
              <FieldValue field={field} value={value} />
            </ValueRow>
          ),
      )}
    </View>
  );
}

/** A rejected or conflicted write with what the user typed, and the writes that depend on it. */
export function ProblemCard({group}: {group: ProblemGroup}): ReactElement {
  const {t} = useTranslation();
  const {queue} = useSyncClient();
  const confirmation = useToggle();
  const [cause, ...dependents] = group;
  const isConflict = cause.state.status === 'conflicted';
  const dismissGroup = (): void => void queue.remove(group);
  const retryGroup = (): void => void queue.retry(group);

  return (
    <Card>
      <View>
        <Text variant="caption" color="secondaryText">
          {describeWrite(t, cause)}
        </Text>
        <Text variant="strong">{cause.label}</Text>
      </View>
      <Notice
        tone={isConflict ? 'warning' : 'danger'}
        message={describeProblem(t, cause)}
      />
      <EntryValues entry={cause} />
      {dependents.map(entry => (
        <View key={entry.id}>
          <Text variant="label">
            {t('sync.dependent', {change: describeWrite(t, entry)})}
          </Text>
          <EntryValues entry={entry} />
        </View>
      ))}
      {isConflict ? (
        <>
          <Button label={t('sync.keepServer')} onPress={dismissGroup} />
          <Button
            label={t('sync.applyOwn')}
            variant="secondary"
            onPress={retryGroup}
          />
        </>
      ) : (
        <>
          <Button label={t('common.tryAgain')} onPress={retryGroup} />
          <Button
            label={t('common.discard')}
            variant="secondary"
            onPress={confirmation.open}
          />
        </>
      )}
      {confirmation.isOpen && (
        <DiscardSheet onDiscard={dismissGroup} onClose={confirmation.close} />
      )}
    </Card>
  );
}
