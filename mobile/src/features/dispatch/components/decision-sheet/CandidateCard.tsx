import {SCORE_WEIGHTS, type CandidateScore} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {ProgressBar} from '@app/components/progress-bar';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {convertToPoints, SCORE_TERMS} from '../../appearance';
import {useStyles} from './styles';

interface Props {
  candidate: CandidateScore;
  isChosen: boolean;
}

export function CandidateCard({candidate, isChosen}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const {name, score, openTicketCount} = candidate;
  const labelByTerm = {
    skillMatch: t('dispatch.terms.skillMatch'),
    freeCapacity: t('dispatch.workload', {
      open: formatDuration(candidate.openMinutes),
      capacity: formatDuration(candidate.capacityMinutes),
    }),
    availability: t(
      candidate.availability > 0 ? 'dispatch.onDuty' : 'dispatch.offDuty',
    ),
  };

  return (
    <Card testID="candidate-card" style={isChosen && styles.chosenCard}>
      <Row style={styles.person}>
        <Avatar name={name} size={38} />
        <View style={styles.flexible}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('dispatch.openTickets', {count: openTicketCount})}
          </Text>
        </View>
        <View style={styles.points}>
          <Text variant="title" color={isChosen ? 'accentText' : 'text'}>
            {convertToPoints(score)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(isChosen ? 'dispatch.bestScore' : 'dispatch.points')}
          </Text>
        </View>
      </Row>
      {SCORE_TERMS.map(({term, tone}) => (
        <View key={term} style={styles.term}>
          <Row>
            <Text
              variant="caption"
              color="secondaryText"
              style={styles.flexible}>
              {labelByTerm[term]}
            </Text>
            <Text variant="label">
              {`${convertToPoints(candidate[term] * SCORE_WEIGHTS[term])} / ${convertToPoints(SCORE_WEIGHTS[term])}`}
            </Text>
          </Row>
          <ProgressBar
            label={t(`dispatch.terms.${term}`)}
            fraction={candidate[term]}
            tone={tone}
          />
        </View>
      ))}
    </Card>
  );
}
