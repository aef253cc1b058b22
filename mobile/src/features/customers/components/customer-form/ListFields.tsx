import {MAX_CUSTOMER_LIST_LENGTH} from '@servitakt/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {TextField} from '@app/components/field/TextField';
import {IconButton} from '@app/components/icon-button';
import {Row} from '@app/components/row';
import type {CustomerFormControl} from '../../customerFormSchema';
import {styles} from './styles';

export function AddRowButton({
  label,
  rowCount,
  onPress,
}: {
  label: string;
  rowCount: number;
  onPress: () => void;
}): ReactElement | null {
  return rowCount < MAX_CUSTOMER_LIST_LENGTH ? (
    <Button label={label} icon={Plus} variant="secondary" onPress={onPress} />
  ) : null;
}

interface RemovableRowProps {
  removeLabel: string;
  /** Undefined hides the button. */
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

function RemovableRow({
  removeLabel,
  onRemove,
  children,
}: RemovableRowProps): ReactElement {
  return (
    <Row style={styles.fieldRow}>
      {children}
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            label={removeLabel}
            color="secondaryText"
            onPress={onRemove}
          />
        </View>
      )}
    </Row>
  );
}

export function AdditionalPhoneFields({
  control,
}: {
  control: CustomerFormControl;
}): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'additionalPhones',
  });
  return (
    <>
      {fields.map(({id}, index) => (
        <RemovableRow
          key={id}
          removeLabel={t('customers.removePhone')}
          onRemove={() => remove(index)}>
          <View style={styles.narrowColumn}>
            <TextField
              control={control}
              name={`additionalPhones.${index}.label`}
              label={t('customers.phoneLabel')}
              placeholder={t('customers.phoneLabelPlaceholder')}
            />
          </View>
          <View style={styles.wideColumn}>
            <TextField
              control={control}
              name={`additionalPhones.${index}.phone`}
              label={t('customers.phoneNumber')}
              kind="phone"
            />
          </View>
        </RemovableRow>
      ))}
      <AddRowButton
        label={t('customers.addPhone')}
        rowCount={fields.length}
        onPress={() => append({label: '', phone: ''})}
      />
    </>
  );
}

export function MailDomainFields({
  control,
}: {
  control: CustomerFormControl;
}): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'mailDomains',
  });
  return (
    <>
      {fields.map(({id}, index) => (
        <RemovableRow
          key={id}
          removeLabel={t('customers.removeMailDomain')}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}>
          <View style={styles.wideColumn}>
            <TextField
              control={control}
              name={`mailDomains.${index}.mailDomain`}
              label={t('customers.mailDomain')}
              hint={
                index === fields.length - 1
                  ? t('customers.mailDomainHint')
                  : undefined
              }
              kind="url"
            />
          </View>
        </RemovableRow>
      ))}
      <AddRowButton
        label={t('customers.addMailDomain')}
        rowCount={fields.length}
        onPress={() => append({mailDomain: ''})}
      />
    </>
  );
}
