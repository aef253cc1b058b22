import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {PendingSyncChip} from '@app/components/chip';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {ArchivedChip} from '@app/features/customers';
import {useIsPendingSync} from '@app/sync';
import {useStyles} from './styles';

interface Props {
  record: {id: string; name: string; isArchived: boolean};
  caption: string | null;
  figures?: readonly {label: string; value: string}[];
}

export function DetailHero({
  record: {id, name, isArchived},
  caption,
  figures,
}: Props): ReactElement {
  const styles = useStyles();
  const isPendingSync = useIsPendingSync(id);
  return (
    <Card style={styles.card}>
      <Row style={styles.identity}>
        <Avatar name={name} size={56} />
        <View style={styles.texts}>
          <Text variant="title" role="heading" selectable>
            {name}
          </Text>
          {caption && (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          )}
          {(isArchived || isPendingSync) && (
            <Row isWrapping>
              {isArchived && <ArchivedChip />}
              <PendingSyncChip recordId={id} />
            </Row>
          )}
        </View>
      </Row>
      {figures && (
        <Row style={styles.figures}>
          {figures.map(({label, value}) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              style={styles.figure}>
              <Text variant="section" maxFontSizeMultiplier={1.3}>
                {value}
              </Text>
              <Text
                variant="caption"
                color="secondaryText"
                maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}
