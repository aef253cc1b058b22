import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useIsFormBlocked} from '@app/hooks/useEntitlement';
import {BottomBar} from '../bottom-bar';
import {Button} from '../button';
import {PlanPromptScreen} from '../plan-prompt';
import {Screen} from '../screen';
import {DiscardSheet} from '../sheet/DiscardSheet';
import {styles} from './styles';
import {LeaveFormContext} from './useLeaveForm';

/** Keeps the focused field above the save button, which sits on the keyboard. */
const KEYBOARD_CLEARANCE = 96;

interface Props<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel?: string;
  /** Otherwise the plan prompt replaces the form while the tenant is read-only. */
  isAllowedWhileReadOnly?: boolean;
  /** Resolves to whether the values were saved. If not, the form stays open with its input. */
  onSave: (values: Output) => Promise<boolean>;
  /** Goes back by default. */
  onSaved?: () => void;
  /** Stays visible above the save button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A long form with its save button above the keyboard. It asks before discarding input. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  isAllowedWhileReadOnly = false,
  onSave,
  onSaved,
  notice,
  children,
}: Props<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const isBlocked = useIsFormBlocked(isAllowedWhileReadOnly);
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isSaved.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveScreen(): void {
    isSaved.current = true;
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  async function saveValues(values: Output): Promise<void> {
    if (!isSaved.current && (await onSave(values))) leaveScreen();
  }

  if (isBlocked)
    return <PlanPromptScreen failure={{kind: 'readOnly'}} title={title} />;
  return (
    <Screen title={title}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <LeaveFormContext value={leaveScreen}>{children}</LeaveFormContext>
      </KeyboardAwareScrollView>
      <BottomBar>
        {notice}
        <Button
          label={saveLabel ?? t('common.save')}
          isBusy={isSubmitting}
          onPress={() => void form.handleSubmit(saveValues)()}
        />
      </BottomBar>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
