import type {Customer} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FilterChip, FilterChipRow} from '@app/components/filter-chips';
import {ContactsTab} from './ContactsTab';
import {DetailsTab} from './DetailsTab';
import {HistoryTab} from './HistoryTab';
import {styles} from './styles';
import {TicketsTab} from './TicketsTab';

/** A module adds its tab as one entry. Only the selected tab is mounted and reads data. */
const TABS = [
  {labelKey: 'customers.history', Content: HistoryTab},
  {labelKey: 'customers.contacts', Content: ContactsTab},
  {labelKey: 'navigation.tickets', Content: TicketsTab},
  {labelKey: 'customers.details', Content: DetailsTab},
] as const;

export function CustomerTabs({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>(
    TABS[0],
  );
  return (
    <>
      <View style={styles.chipRow}>
        <FilterChipRow>
          {TABS.map(tab => (
            <FilterChip
              key={tab.labelKey}
              label={t(tab.labelKey)}
              isSelected={tab === selectedTab}
              onPress={() => setSelectedTab(tab)}
            />
          ))}
        </FilterChipRow>
      </View>
      <selectedTab.Content customer={customer} />
    </>
  );
}
