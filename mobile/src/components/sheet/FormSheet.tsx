import type {ReactElement} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useIsFormBlocked} from '@app/hooks/useEntitlement';
import {useToggle} from '@app/hooks/useToggle';
import {Button} from '../button';
import {PlanPromptSheet} from '../plan-prompt';
import {Sheet, type SheetProps} from '.';
import {DiscardSheet} from './DiscardSheet';

interface Props<Input extends FieldValues, Output> extends SheetProps {
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel?: string;
  /** Otherwise the plan prompt replaces the form while the tenant is read-only. */
  isAllowedWhileReadOnly?: boolean;
  /** Resolves to whether the values were saved. Only then does the sheet close. */
  onSave: (values: Output) => Promise<boolean>;
}

/** A short form in a sheet. Dismissing it with unsaved input asks first. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  saveLabel,
  isAllowedWhileReadOnly = false,
  onSave,
  onClose,
  children,
  ...sheetProps
}: Props<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const confirmation = useToggle();
  const isBlocked = useIsFormBlocked(isAllowedWhileReadOnly);

  const submitForm = form.handleSubmit(async values => {
    if (await onSave(values)) onClose();
  });

  if (isBlocked)
    return <PlanPromptSheet failure={{kind: 'readOnly'}} onClose={onClose} />;
  if (confirmation.isOpen)
    return <DiscardSheet onDiscard={onClose} onClose={confirmation.close} />;
  return (
    <Sheet {...sheetProps} onClose={isDirty ? confirmation.open : onClose}>
      {children}
      <Button
        label={saveLabel ?? t('common.save')}
        isBusy={isSubmitting}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
