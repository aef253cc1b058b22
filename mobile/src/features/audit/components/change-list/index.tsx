import type {AuditEntry} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup, ValueRow} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {Text} from '@app/components/text';
import {FieldValue, getFieldLabel} from '@app/features/records';
import {listFieldChanges} from '../../describeEntry';
import {useStyles} from './styles';

const SIDES = ['before', 'after'] as const;

/** Before and after for an update, and the record's values for a creation or a deletion. */
export function ChangeList({entry}: {entry: AuditEntry}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {entity, action} = entry;
  const changes = listFieldChanges(entry);

  if (changes.length === 0) {
    const isSecret = !entry.before && !entry.after;
    return (
      <Notice
        tone="info"
        message={t(isSecret ? 'audit.secretValues' : 'audit.internalValues')}
      />
    );
  }
  return (
    <RowGroup>
      {changes.map(({field, ...values}) =>
        action === 'update' ? (
          <View key={field} style={styles.change}>
            <Text variant="strong">{getFieldLabel(t, field)}</Text>
            {SIDES.map(side => (
              <View
                key={side}
                testID={`${field}-${side}`}
                style={[styles.side, styles[side]]}>
                <Text variant="caption" style={styles.sideLabel}>
                  {t(`audit.${side}`)}
                </Text>
                <Text selectable style={styles.value}>
                  <FieldValue
                    collection={entity}
                    field={field}
                    value={values[side]}
                  />
                </Text>
              </View>
            ))}
          </View>
        ) : (
          <ValueRow key={field} label={getFieldLabel(t, field)}>
            <FieldValue
              collection={entity}
              field={field}
              value={action === 'create' ? values.after : values.before}
            />
          </ValueRow>
        ),
      )}
    </RowGroup>
  );
}
