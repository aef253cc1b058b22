import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useToggle} from '@app/hooks/useToggle';
import {useTheme} from '@app/theme';
import type {ComposerMode} from '../../hooks/useComposer';
import {useStyles} from './styles';

export function ModeButton({
  mode,
  onChange,
}: {
  mode: ComposerMode;
  onChange: (mode: ComposerMode) => void;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const sheet = useToggle();
  const color = mode === 'note' ? tones.warning.text : colors.text;
  const label = t(`tickets.modes.${mode}`);
  return (
    <>
      <Touchable
        aria-label={`${t('tickets.messageKind')}: ${label}`}
        onPress={sheet.open}
        style={[styles.modeButton, mode === 'note' && styles.noteSurface]}>
        <Text variant="label" style={{color}}>
          {label}
        </Text>
        <ChevronDown size={15} color={color} />
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet<ComposerMode>
          title={t('tickets.messageKind')}
          options={[
            {
              value: 'reply',
              label: t('tickets.replyToCustomer'),
              hint: t('tickets.replyHint'),
              leading: <IconTile icon={Reply} />,
            },
            {
              value: 'note',
              label: t('tickets.internalNote'),
              hint: t('tickets.noteHint'),
              leading: <IconTile icon={Lock} tone="warning" />,
            },
          ]}
          selectedValue={mode}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
