import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../empty-state';
import {Screen, ScrollBody} from '../screen';
import {LoadState} from '.';

interface Props {
  title: string;
  state: ComponentProps<typeof LoadState>['state'];
}

/** The screen of a record that is loading, unreadable or gone. */
export function MissingRecordScreen({title, state}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <ScrollBody>
        <LoadState
          state={state}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('common.notFoundTitle')}
              hint={t('common.notFoundHint')}
              action={{
                label: t('common.back'),
                onPress: () => navigation.goBack(),
              }}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
