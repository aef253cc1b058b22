import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {EmptyState} from '@app/components/empty-state';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {LoadState} from '@app/components/load-state';
import {Screen, ScrollBody} from '@app/components/screen';
import {Text} from '@app/components/text';
import type {ScreenProps} from '@app/navigation/routes';
import {useCategories} from '../hooks/useCategories';

export function CategoriesScreen({
  navigation,
}: ScreenProps<'Categories'>): ReactElement {
  const {t} = useTranslation();
  const categories = useCategories();
  const addAction = {
    label: t('workflow.addCategory'),
    icon: Plus,
    onPress: () => navigation.navigate('CategoryCreate'),
  };

  return (
    <Screen title={t('workflow.categories')}>
      <ScrollBody>
        {categories.rows.length === 0 ? (
          <LoadState
            state={categories}
            empty={
              <EmptyState
                icon={Tags}
                title={t('workflow.noCategoriesTitle')}
                hint={t('workflow.noCategoriesHint')}
                action={addAction}
              />
            }
          />
        ) : (
          <>
            <Text variant="caption" color="secondaryText">
              {t('workflow.noCategoriesHint')}
            </Text>
            <RowGroup>
              {categories.rows.map(({id, name, keywords}) => (
                <ListRow
                  key={id}
                  leading={<IconTile icon={Tag} tone="progress" />}
                  title={name}
                  subtitle={keywords.join(', ') || t('workflow.noKeywords')}
                  onPress={() =>
                    navigation.navigate('CategoryEdit', {categoryId: id})
                  }
                />
              ))}
            </RowGroup>
            <Button {...addAction} variant="accent" />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
