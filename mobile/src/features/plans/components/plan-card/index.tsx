import {listAddedModules, type PaidPlan} from '@servitakt/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useLanguage} from '@app/i18n/useFormat';
import {useTheme} from '@app/theme';
import {useStyles} from './styles';

interface Props {
  plan: PaidPlan;
  /** Undefined until the server has named it. */
  priceCents: number | undefined;
  isCurrent: boolean;
  isRequested: boolean;
  /** Undefined for a user who may not choose. */
  onChoose: (() => void) | undefined;
}

function formatPrice(priceCents: number, language: string): string {
  return new Intl.NumberFormat(language, {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: priceCents % 100 === 0 ? 0 : 2,
  }).format(priceCents / 100);
}

export function PlanCard({
  plan,
  priceCents,
  isCurrent,
  isRequested,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const {tones} = useTheme();
  const {t} = useTranslation();
  const language = useLanguage();
  const name = t(`common.plans.${plan}`);
  const isMarked = isCurrent || isRequested;

  return (
    <Card style={[styles.card, isMarked && styles.highlightedCard]}>
      <Row style={styles.heading}>
        <View style={styles.name}>
          <Text variant="title" role="heading">
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`plans.summaries.${plan}`)}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="title">
            {priceCents === undefined ? '–' : formatPrice(priceCents, language)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('plans.priceUnit')}
          </Text>
        </View>
      </Row>
      {isMarked && (
        <Row>
          {isCurrent && (
            <Chip label={t('plans.current')} tone="success" icon={Check} />
          )}
          {isRequested && (
            <Chip label={t('plans.requested')} tone="warning" icon={Clock} />
          )}
        </Row>
      )}
      <View style={styles.modules}>
        {listAddedModules(plan).map(module => (
          <Row key={module} style={styles.module}>
            <Check size={15} color={tones.success.text} />
            <Text variant="caption" style={styles.moduleName}>
              {t(`plans.modules.${module}`)}
            </Text>
          </Row>
        ))}
      </View>
      {onChoose && !isMarked && (
        <Button label={t('plans.request', {plan: name})} onPress={onChoose} />
      )}
    </Card>
  );
}
