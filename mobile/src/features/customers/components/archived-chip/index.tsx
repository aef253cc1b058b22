import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';

export function ArchivedChip(): ReactElement {
  const {t} = useTranslation();
  return <Chip label={t('customers.archived')} icon={Archive} />;
}
