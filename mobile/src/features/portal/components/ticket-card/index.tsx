import type {PortalTicket} from '@servitakt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Star from 'lucide-react-native/icons/star';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {Chip, PendingSyncChip} from '@app/components/chip';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {styles} from './styles';

const STAGE_APPEARANCES = {
  received: {tone: 'info', icon: Inbox},
  inProgress: {tone: 'progress', icon: Wrench},
  closed: {tone: 'success', icon: CircleCheck},
} as const;

interface Props {
  ticket: PortalTicket;
  /** The top of the ticket's screen, with the whole title. */
  isHeading?: boolean;
}

export function TicketCard({ticket, isHeading = false}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {id, number, title, contactName, createdAt, stage, rating} = ticket;
  const captions = [
    !isHeading && number !== null && `#${number}`,
    formatDate(createdAt),
    contactName,
  ];
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {captions.filter(Boolean).join(' · ')}
      </Text>
      {isHeading ? (
        <Text variant="title" role="heading" selectable>
          {title}
        </Text>
      ) : (
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
      )}
      <Row isWrapping style={styles.chips}>
        {number !== null && (
          <Chip
            label={t(`portal.stages.${stage}`)}
            {...STAGE_APPEARANCES[stage]}
          />
        )}
        {rating && !isHeading && (
          <Chip
            label={t('portal.stars', {count: rating.starCount})}
            icon={Star}
          />
        )}
        <PendingSyncChip recordId={id} />
      </Row>
    </Card>
  );
}
