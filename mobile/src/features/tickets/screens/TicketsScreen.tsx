import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {TicketFilter} from '@servitakt/domain';
import List from 'lucide-react-native/icons/list';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {Screen} from '@app/components/screen';
import {SearchField} from '@app/components/search-field';
import type {TabRoutes} from '@app/navigation/routes';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDisplayStore} from '@app/store/display.store';
import {Board} from '../components/board';
import {FilterBar} from '../components/filter-bar';
import {TicketResults} from '../components/ticket-results';
import {useTicketSelection} from '../hooks/useTicketSelection';
import {getPresetFilter, OPEN_FILTER} from '../ticketFilter';

export function TicketsScreen({
  route: {params},
}: BottomTabScreenProps<TabRoutes, 'Tickets'>): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isBoard = useDisplayStore(({ticketView}) => ticketView === 'board');
  const [filter, setFilter] = useState(() =>
    getPresetFilter(params?.preset, user.id),
  );
  const selection = useTicketSelection();
  const [searchText, setSearchText] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);

  function resetCriteria(nextFilter: TicketFilter): void {
    setFilter(nextFilter);
    setSearchText('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  // The tab stays mounted, so a preset that Home opens arrives as new params.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.preset) resetCriteria(getPresetFilter(params.preset, user.id));
  }

  return (
    <Screen
      isTab
      title={t('navigation.tickets')}
      actions={
        selection.selectedIds ? (
          <IconButton
            icon={X}
            label={t('triage.endSelection')}
            onPress={() => selection.setSelectedIds(null)}
          />
        ) : (
          <>
            {!isBoard && (
              <IconButton
                icon={SquareCheck}
                label={t('triage.select')}
                onPress={() => selection.setSelectedIds([])}
              />
            )}
            <IconButton
              icon={isBoard ? List : SquareKanban}
              label={t(isBoard ? 'tickets.showList' : 'tickets.showBoard')}
              onPress={() =>
                useDisplayStore.setState({
                  ticketView: isBoard ? 'list' : 'board',
                })
              }
            />
          </>
        )
      }
      headerContent={
        <SearchField
          key={searchFieldKey}
          isOnHeader
          placeholder={t('tickets.searchPlaceholder')}
          onSearch={setSearchText}
        />
      }>
      <FilterBar
        filter={filter}
        hasOpenChip={!isBoard && searchText === ''}
        onChange={setFilter}
      />
      {isBoard ? (
        <Board filter={filter} searchText={searchText} />
      ) : (
        <TicketResults
          filter={filter}
          searchText={searchText}
          selection={selection}
          onClearFilters={() => resetCriteria(OPEN_FILTER)}
        />
      )}
    </Screen>
  );
}
