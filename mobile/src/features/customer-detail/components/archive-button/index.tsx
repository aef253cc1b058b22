import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';

interface Props {
  record: {name: string; isArchived: boolean};
  /** Explains the effect before archiving. */
  message: string;
  onChange: (isArchived: boolean) => void;
}

/** Archives after a confirmation, or restores. Renders nothing without `manageCustomers`. */
export function ArchiveButton({
  record: {name, isArchived},
  message,
  onChange,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const confirmation = useToggle();
  if (!usePermission('manageCustomers')) return null;
  if (isArchived)
    return (
      <Button
        label={t('customers.restore')}
        icon={ArchiveRestore}
        variant="secondary"
        onPress={() => onChange(false)}
      />
    );
  return (
    <>
      <Button
        label={t('customers.archive')}
        icon={Archive}
        variant="secondary"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('customers.archiveTitle', {name})}
          message={message}
          confirmLabel={t('customers.archive')}
          onConfirm={() => onChange(true)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
