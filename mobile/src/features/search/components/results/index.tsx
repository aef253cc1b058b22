import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Skeleton} from '@app/components/skeleton';
import type {ResultState} from '../result-section';
import {SEARCH_SOURCES} from './sources';

export function SearchResults({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const [stateBySource, setStateBySource] = useState<
    Record<string, ResultState>
  >({});
  const states = Object.keys(SEARCH_SOURCES).map(
    source => stateBySource[source] ?? 'loading',
  );
  const isLoading = states.includes('loading') && !states.includes('shown');

  return (
    <>
      {Object.entries(SEARCH_SOURCES).map(([source, Results]) => (
        <Results
          key={source}
          text={text}
          onStateChange={state =>
            setStateBySource(previous => ({...previous, [source]: state}))
          }
        />
      ))}
      {isLoading && <Skeleton cardCount={3} />}
      {states.every(state => state === 'empty') && (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatchTitle')}
          hint={t('search.noMatchHint', {text})}
        />
      )}
    </>
  );
}
