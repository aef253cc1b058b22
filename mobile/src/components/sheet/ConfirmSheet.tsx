import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../button';
import {Text} from '../text';
import {Sheet} from '.';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes afterwards. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
