import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@app/components/card';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import type {Provider} from '../../mailboxForm';
import {useStyles} from './styles';

const STEPS = {
  graph: ['register', 'permit', 'createSecret', 'restrict'],
  imap: ['enableImap', 'createPassword', 'findServers'],
} as const;

export function SetupSteps({provider}: {provider: Provider}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Card style={styles.steps}>
      <Text variant="strong" role="heading">
        {t('mail.setup')}
      </Text>
      {STEPS[provider].map((step, index) => (
        <Row key={step} style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="chip" color="onPrimary">
              {index + 1}
            </Text>
          </View>
          <Text variant="caption" selectable style={styles.stepText}>
            {t(`mail.steps.${step}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
