import {getCustomerScope, type RecurringTicketFields} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {PickerField} from '@app/components/field/PickerField';
import {CustomerPickerSheet} from '@app/features/customers';
import {AssigneeSheet, PrioritySheet} from '@app/features/tickets';
import {CategoryField} from '@app/features/workflow';
import {useRecord} from '@app/sync';

type References = Pick<
  RecurringTicketFields,
  'customerId' | 'assigneeId' | 'categoryId' | 'priority'
>;

interface Props extends References {
  onChange: (values: Partial<References>) => void;
}

export function ReferenceFields({
  customerId,
  assigneeId,
  categoryId,
  priority,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const customer = useRecord('customers', customerId).record;
  const assignee = useRecord('users', assigneeId).record;
  const category = useRecord('ticketCategories', categoryId).record;
  const noCustomerOption = {
    value: null,
    label: t('tickets.noCustomer'),
    leading: <Avatar name={null} size={38} />,
  };
  return (
    <>
      <PickerField
        label={t('customers.customer')}
        value={customer?.name}
        placeholder={noCustomerOption.label}
        leading={customer && <Avatar name={customer.name} />}
        renderSheet={close => (
          <CustomerPickerSheet
            selectedId={customerId}
            extraOptions={[noCustomerOption]}
            onSelect={nextId => onChange({customerId: nextId})}
            onClose={close}
          />
        )}
      />
      <PickerField
        label={t('tickets.assignee')}
        value={assignee?.name}
        placeholder={t('tickets.unassigned')}
        leading={<Avatar name={assignee?.name ?? null} />}
        renderSheet={close => (
          <AssigneeSheet
            selectedId={assigneeId}
            savedId={null}
            departmentId={getCustomerScope(customer).departmentId}
            onSelect={user => onChange({assigneeId: user?.id ?? null})}
            onClose={close}
          />
        )}
      />
      <PickerField
        label={t('tickets.priority')}
        value={t(`tickets.priorities.${priority}`)}
        placeholder={t('common.choose')}
        renderSheet={close => (
          <PrioritySheet
            selected={priority}
            onSelect={value => onChange({priority: value})}
            onClose={close}
          />
        )}
      />
      <CategoryField
        category={category}
        onChange={nextId => onChange({categoryId: nextId})}
      />
    </>
  );
}
