import {ratingFieldsSchema, type PortalTicket} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {RatingCard, StarPicker} from '@app/components/star-rating';
import {Text} from '@app/components/text';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {usePortalAccount} from '@app/providers/AccountContext';
import {usePortalCommands} from '../../hooks/usePortalCommands';
import {styles} from './styles';

interface SheetProps {
  ticket: PortalTicket;
  starCount: number;
  onClose: () => void;
}

function RatingSheet({ticket, starCount, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {rateTicket} = usePortalCommands();
  const form = useSchemaForm(ratingFieldsSchema, {starCount, comment: ''});
  const {field} = useController({control: form.control, name: 'starCount'});
  return (
    <FormSheet
      title={t('portal.ratingQuestion')}
      subtitle={t('portal.ratingHint')}
      form={form}
      saveLabel={t('portal.sendRating')}
      onSave={fields => rateTicket(ticket, fields)}
      onClose={onClose}>
      <StarPicker starCount={field.value} onChange={field.onChange} />
      <TextField
        control={form.control}
        name="comment"
        kind="multiline"
        label={t('portal.optionalComment')}
      />
    </FormSheet>
  );
}

/** Shows the ticket's rating, or asks for one once the ticket is closed. */
export function RatingPrompt({ticket}: {ticket: PortalTicket}): ReactElement {
  const {t} = useTranslation();
  const {isReadOnly} = usePortalAccount().portalTenant;
  const [starCount, setStarCount] = useState(0);
  return (
    <>
      {ticket.rating && <RatingCard rating={ticket.rating} />}
      {!ticket.rating && ticket.isClosed && !isReadOnly && (
        <Card style={styles.card}>
          <Text variant="strong">{t('portal.ratingQuestion')}</Text>
          <StarPicker starCount={starCount} onChange={setStarCount} />
        </Card>
      )}
      {starCount > 0 && (
        <RatingSheet
          ticket={ticket}
          starCount={starCount}
          onClose={() => setStarCount(0)}
        />
      )}
    </>
  );
}
