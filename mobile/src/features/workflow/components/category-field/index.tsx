import type {CategoryReference} from '@servitakt/domain';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '@app/components/field/PickerField';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useCategories} from '../../hooks/useCategories';

interface Props {
  category: CategoryReference | null;
  onChange: (categoryId: string | null) => void;
}

/** Renders nothing while the tenant has no categories. */
export function CategoryField({
  category,
  onChange,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const categories = useCategories().rows;
  if (categories.length === 0 && !category) return null;
  return (
    <PickerField
      label={t('records.fields.categoryId')}
      value={category?.name}
      placeholder={t('workflow.noCategory')}
      renderSheet={close => (
        <OptionSheet<string | null>
          title={t('records.fields.categoryId')}
          options={[
            {
              value: null,
              label: t('workflow.noCategory'),
              leading: <IconTile icon={Tag} tone="neutral" />,
            },
            ...categories.map(({id, name, skills}) => ({
              value: id,
              label: name,
              hint: skills.join(', '),
              leading: <IconTile icon={Tag} tone="progress" />,
            })),
          ]}
          selectedValue={category?.id ?? null}
          onSelect={onChange}
          onClose={close}
        />
      )}
    />
  );
}
