import {parseSearchText} from '@servitakt/domain';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Notice} from '@app/components/notice';
import {Screen, ScrollBody} from '@app/components/screen';
import {SearchField} from '@app/components/search-field';
import {useIsOnline} from '@app/sync';
import {SearchResults} from '../components/results';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  return (
    <Screen
      title={t('search.title')}
      headerContent={
        <SearchField
          isOnHeader
          autoFocus
          placeholder={t('search.placeholder')}
          onSearch={setText}
        />
      }>
      <ScrollBody>
        {!isOnline && (
          <Notice tone="info" message={t('search.offlineNotice')} />
        )}
        {parseSearchText(text).length > 0 ? (
          <SearchResults text={text} />
        ) : (
          <EmptyState
            isCompact
            icon={Search}
            title={t('search.emptyTitle')}
            hint={t('search.emptyHint')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
