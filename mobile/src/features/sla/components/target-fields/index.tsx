import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '@app/components/field/TextField';
import {Row} from '@app/components/row';
import {Section} from '@app/components/section';
import type {SlaFormInput, SlaFormOutput} from '../../slaForm';
import {styles} from './styles';

interface Props {
  control: Control<SlaFormInput, unknown, SlaFormOutput>;
  /** The row of `targets`. */
  index: number;
  title: string;
}

export function TargetFields({control, index, title}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={title}>
      <Row style={styles.fields}>
        {(['slaResponseH', 'slaResolveH'] as const).map(field => (
          <View key={field} style={styles.field}>
            <TextField
              control={control}
              name={`targets.${index}.${field}`}
              label={t(`sla.fields.${field}`)}
              inputMode="decimal"
            />
          </View>
        ))}
      </Row>
    </Section>
  );
}
