import {
  getCustomerScope,
  prioritySchema,
  ticketFieldsSchema,
  type Ticket,
  type TicketFields,
  type TicketReferences,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Avatar} from '@app/components/avatar';
import {Field} from '@app/components/field';
import {PickerField} from '@app/components/field/PickerField';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {SegmentedControl} from '@app/components/segmented-control';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {ContactPickerSheet, CustomerPickerSheet} from '@app/features/customers';
import {DispatchIcon} from '@app/features/dispatch';
import {CategoryField} from '@app/features/workflow';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useFormat} from '@app/i18n/useFormat';
import {useFormReferences} from '../../hooks/useFormReferences';
import {AssigneeSheet} from '../assignee-sheet';

const ESTIMATE_CHOICES_MINUTES = [15, 30, 60, 120, 240, 480, 960];

const formSchema = ticketFieldsSchema.extend({isAutoAssigned: z.boolean()});
type FormValues = z.infer<typeof formSchema>;

interface Props {
  /** Null for a new ticket. */
  ticket: Ticket | null;
  initialValues: TicketFields;
  onSave: (
    values: FormValues,
    references: TicketReferences,
  ) => Promise<boolean>;
  onSaved?: () => void;
}

export function TicketForm({
  ticket,
  initialValues,
  onSave,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const form = useSchemaForm(formSchema, {
    ...initialValues,
    isAutoAssigned: false,
  });
  const {control} = form;
  const [
    customerId,
    contactId,
    categoryId,
    assigneeId,
    priority,
    estimatedMinutes,
    isAutoAssigned,
  ] = useWatch({
    control,
    name: [
      'customerId',
      'contactId',
      'categoryId',
      'assigneeId',
      'priority',
      'estimatedMinutes',
      'isAutoAssigned',
    ],
  });
  const {references, customer} = useFormReferences(
    {customerId, contactId, categoryId, assigneeId},
    ticket,
  );

  function changeFields(values: Partial<FormValues>): void {
    form.setValues(values, {shouldDirty: true});
  }

  const formatEstimate = (minutes: number): string =>
    t('common.hours', {duration: formatDuration(minutes)});

  return (
    <FormScreen
      title={t(ticket ? 'tickets.edit' : 'tickets.new')}
      form={form}
      saveLabel={ticket ? undefined : t('tickets.create')}
      onSave={fields => onSave(fields, references)}
      onSaved={onSaved}>
      <TextField
        control={control}
        name="title"
        label={t('records.fields.title')}
        placeholder={t('tickets.titlePlaceholder')}
        autoFocus={!ticket}
      />
      <PickerField
        label={t('customers.customer')}
        value={references.customer?.name}
        placeholder={t('tickets.noCustomer')}
        leading={
          references.customer && <Avatar name={references.customer.name} />
        }
        renderSheet={close => (
          <CustomerPickerSheet
            allowsCreate
            selectedId={customerId}
            extraOptions={[
              {
                value: null,
                label: t('tickets.noCustomer'),
                leading: <Avatar name={null} size={38} />,
              },
            ]}
            onSelect={nextId =>
              changeFields({
                customerId: nextId,
                contactId: nextId === customerId ? contactId : null,
              })
            }
            onClose={close}
          />
        )}
      />
      {customer && (
        <PickerField
          label={t('customers.contact')}
          value={references.contact?.name}
          placeholder={t('customers.noContact')}
          renderSheet={close => (
            <ContactPickerSheet
              customer={customer}
              selectedId={contactId}
              onSelect={nextId => changeFields({contactId: nextId})}
              onClose={close}
            />
          )}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('records.fields.description')}
        placeholder={t('tickets.descriptionPlaceholder')}
        kind="multiline"
      />
      <CategoryField
        category={references.category}
        onChange={nextId => changeFields({categoryId: nextId})}
      />
      <Field label={t('tickets.priority')}>
        <SegmentedControl
          options={prioritySchema.options.map(value => ({
            value,
            label: t(`tickets.priorities.${value}`),
          }))}
          value={priority}
          onChange={value => changeFields({priority: value})}
        />
      </Field>
      <PickerField
        label={t('tickets.assignee')}
        value={
          isAutoAssigned ? t('dispatch.automatic') : references.assignee?.name
        }
        placeholder={t('tickets.unassigned')}
        leading={
          isAutoAssigned ? (
            <DispatchIcon />
          ) : (
            <Avatar name={references.assignee?.name ?? null} />
          )
        }
        renderSheet={close => (
          <AssigneeSheet
            selectedId={assigneeId}
            isAutomaticSelected={isAutoAssigned}
            savedId={ticket?.assigneeId ?? null}
            departmentId={getCustomerScope(references.customer).departmentId}
            onSelect={user =>
              changeFields({
                assigneeId: user?.id ?? null,
                isAutoAssigned: false,
              })
            }
            onSelectAutomatic={() =>
              changeFields({assigneeId: null, isAutoAssigned: true})
            }
            onClose={close}
          />
        )}
      />
      <PickerField
        label={t('records.fields.estimatedMinutes')}
        value={formatEstimate(estimatedMinutes)}
        placeholder={t('common.choose')}
        renderSheet={close => (
          <OptionSheet
            title={t('records.fields.estimatedMinutes')}
            options={ESTIMATE_CHOICES_MINUTES.map(value => ({
              value,
              label: formatEstimate(value),
            }))}
            selectedValue={estimatedMinutes}
            onSelect={value => changeFields({estimatedMinutes: value})}
            onClose={close}
          />
        )}
      />
    </FormScreen>
  );
}
