import {
  statusFieldsSchema,
  type Failure,
  type StatusFields,
  type WorkflowStatus,
} from '@servitakt/domain';
import type {ReactElement, ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {RowGroup} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {SwitchRow} from '@app/components/switch-row';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {describeFailure} from '@app/i18n/describeFailure';
import {ColorField} from './ColorField';
import {TransitionField} from './TransitionField';

interface Props {
  isNew: boolean;
  initialValues: StatusFields;
  /** The statuses that transitions may connect to. */
  otherStatuses: WorkflowStatus[];
  /** Returns why the server would refuse `fields`, or null. */
  findFailure: (fields: StatusFields) => Failure | null;
  onSave: (fields: StatusFields) => Promise<boolean>;
  footer?: ReactNode;
}

export function StatusForm({
  isNew,
  initialValues,
  otherStatuses,
  findFailure,
  onSave,
  footer,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(statusFieldsSchema, initialValues);
  const fields = {...initialValues, ...useWatch({control: form.control})};
  const failure = fields.name.trim() ? findFailure(fields) : null;
  const changesTickets = !isNew && fields.isClosed !== initialValues.isClosed;

  function changeFields(values: Partial<StatusFields>): void {
    form.setValues(values, {shouldDirty: true});
  }

  return (
    <FormScreen
      title={t(isNew ? 'workflow.newStatus' : 'workflow.editStatus')}
      form={form}
      onSave={onSave}

      notice={
        failure && (
          <Notice tone="danger" message={describeFailure(t, failure)} />
        )
      }>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('workflow.namePlaceholder')}
        autoFocus={isNew}
      />
      <ColorField
        value={fields.color}
        onChange={color => changeFields({color})}
      />
      <RowGroup>
        <SwitchRow
          label={t('records.fields.isClosed')}
          hint={t('workflow.isClosedHint')}
          isOn={fields.isClosed}
          onChange={isClosed => changeFields({isClosed})}
        />
        <SwitchRow
          label={t('records.fields.pausesSla')}
          hint={t('workflow.pausesSlaHint')}
          isOn={fields.pausesSla}
          onChange={pausesSla => changeFields({pausesSla})}
        />
      </RowGroup>
      {changesTickets && !failure && (
        <Notice
          tone="warning"
          message={t(
            fields.isClosed ? 'workflow.willClose' : 'workflow.willReopen',
          )}
        />
      )}
      <TransitionField
        label={t('workflow.allowedPrevious')}
        statuses={otherStatuses}
        selectedIds={fields.allowedPrevious}
        onChange={allowedPrevious => changeFields({allowedPrevious})}
      />
      <TransitionField
        label={t('records.fields.allowedNext')}
        statuses={otherStatuses}
        selectedIds={fields.allowedNext}
        onChange={allowedNext => changeFields({allowedNext})}
      />
      {footer}
    </FormScreen>
  );
}
