import type {DispatchDecision} from '@servitakt/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {DecisionSheet} from '@app/features/dispatch';
import {useToggle} from '@app/hooks/useToggle';
import {EntryHeader} from './EntryHeader';
import {useStyles} from './styles';

interface Props {
  decision: DispatchDecision;
  label: string;
  time: string;
}

/** The history line of a dispatch. It opens the candidates' scores. */
export function DispatchLine({decision, label, time}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <Touchable hitSlop={13} onPress={sheet.open} style={styles.historyLine}>
        <EntryHeader
          icon={Sparkles}
          label={
            <>
              {`${label} · `}
              <Text variant="label" color="accentText">
                {t('dispatch.why')}
              </Text>
            </>
          }
          time={time}
        />
      </Touchable>
      {sheet.isOpen && (
        <DecisionSheet decision={decision} onClose={sheet.close} />
      )}
    </>
  );
}
