import {useNavigation} from '@react-navigation/native';
import {
  buildQuery,
  recurringQueries,
  type RecurringTicket,
} from '@servitakt/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {ListRow} from '@app/components/list-row';
import {PagedList} from '@app/components/paged-list';
import {Row} from '@app/components/row';
import {Screen} from '@app/components/screen';
import {Touchable} from '@app/components/touchable';
import {useFormat} from '@app/i18n/useFormat';
import {useRecord, useRecords} from '@app/sync';
import {styles} from './RecurringTickets.styles';

const TEMPLATES_QUERY = buildQuery(recurringQueries.recurringTickets);

function TemplateCard({template}: {template: RecurringTicket}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const {id, title, interval, nextDay, checklist} = template;
  const customer = useRecord('customers', template.customerId).record;
  const assignee = useRecord('users', template.assigneeId).record;
  return (
    <Touchable
      onPress={() => navigation.navigate('RecurringEdit', {templateId: id})}>
      <Card style={styles.card}>
        <ListRow
          title={title}
          subtitle={
            template.customerId ? customer?.name : t('tickets.noCustomer')
          }
          trailing={<Avatar name={assignee?.name ?? null} />}
        />
        <Row isWrapping>
          <Chip
            icon={Repeat}
            tone="progress"
            label={t(`recurring.intervals.${interval}`)}
          />
          {nextDay ? (
            <Chip
              icon={CalendarDays}
              label={t('recurring.nextOn', {date: formatDate(nextDay)})}
            />
          ) : (
            <Chip
              icon={Pause}
              tone="warning"
              label={t('records.fields.isPaused')}
            />
          )}
          {checklist.length > 0 && (
            <Chip icon={ListChecks} label={String(checklist.length)} />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}

export function RecurringTicketsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const templates = useRecords(TEMPLATES_QUERY);
  const openForm = (): void => navigation.navigate('RecurringCreate');
  return (
    <Screen title={t('recurring.title')}>
      <PagedList
        list={templates}
        renderRow={template => <TemplateCard template={template} />}
        empty={
          <EmptyState
            icon={Repeat}
            title={t('recurring.emptyTitle')}
            hint={t('recurring.emptyHint')}
            action={{label: t('recurring.new'), icon: Plus, onPress: openForm}}
          />
        }
      />
      <Fab label={t('recurring.new')} onPress={openForm} />
    </Screen>
  );
}
