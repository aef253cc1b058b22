import {statusColorSchema} from '@servitakt/domain';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '@app/components/field';
import {Row} from '@app/components/row';
import {Touchable} from '@app/components/touchable';
import {useTheme, type Tone} from '@app/theme';
import {useStyles} from './styles';

interface Props {
  value: Tone;
  onChange: (color: Tone) => void;
}

export function ColorField({value, onChange}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  return (
    <Field label={t('records.fields.color')}>
      <Row role="radiogroup" isWrapping>
        {statusColorSchema.options.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`workflow.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.ring, color === value && styles.selectedRing]}>
            <View
              style={[styles.swatch, {backgroundColor: tones[color].solid}]}>
              {color === value && <Check size={18} color={colors.surface} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
