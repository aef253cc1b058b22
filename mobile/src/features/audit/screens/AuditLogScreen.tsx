import {getCalendarDay, getYear} from '@servitakt/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecords} from '@app/sync';
import {
  buildAuditQuery,
  isFilterActive,
  type AuditFilter,
} from '../auditFilter';
import {EntryRow} from '../components/entry-row';
import {FilterBar} from '../components/filter-bar';
import {styles} from './AuditLog.styles';

export function AuditLogScreen({route}: ScreenProps<'AuditLog'>): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const [filter, setFilter] = useState<AuditFilter>({
    entity: route.params?.entity,
    entityId: route.params?.entityId,
  });
  const entries = useRecords(buildAuditQuery(filter));
  const days = entries.rows.map(({at}) => getCalendarDay(at));
  const rows = entries.rows.map((entry, index) => ({
    ...entry,
    headingDay: days[index] === days[index - 1] ? undefined : days[index],
  }));

  return (
    <Screen title={t('audit.title')}>
      <FilterBar filter={filter} entries={entries} onChange={setFilter} />
      <PagedList
        list={{...entries, rows}}
        renderRow={({headingDay, ...entry}) => (
          <>
            {headingDay && (
              <Text
                variant="label"
                color="secondaryText"
                role="heading"
                style={styles.day}>
                {formatDate(headingDay, 'longDate')} {getYear(headingDay)}
              </Text>
            )}
            <EntryRow entry={entry} />
          </>
        )}
        empty={
          isFilterActive(filter) ? (
            <EmptyState
              icon={SearchX}
              title={t('common.noMatchTitle')}
              hint={t('audit.noMatchHint')}
              action={{
                label: t('common.clearFilters'),
                onPress: () => setFilter({}),
              }}
            />
          ) : (
            <EmptyState
              icon={ScrollText}
              title={t('audit.emptyTitle')}
              hint={t('audit.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
