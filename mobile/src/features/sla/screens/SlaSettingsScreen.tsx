import {DEFAULT_WORKING_HOURS} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useController, useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '@app/components/form-screen';
import {RowGroup} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {SwitchRow} from '@app/components/switch-row';
import {Text} from '@app/components/text';
import {WorkingHoursField} from '@app/features/organisation';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useLanguage} from '@app/i18n/useFormat';
import {useAccount} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';
import {TargetFields} from '../components/target-fields';
import {
  buildFormValues,
  buildPolicy,
  FORM_PRIORITIES,
  INITIAL_TARGET,
  slaFormSchema,
} from '../slaForm';

const COVERAGES = ['always', 'serviceHours'] as const;

export function SlaSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const {slaPolicy} = useAccount().tenant;
  const form = useSchemaForm(
    slaFormSchema,
    buildFormValues(slaPolicy, useLanguage()),
  );
  const {control} = form;
  const targets = useFieldArray({control, name: 'targets'});
  const {field: serviceHours, fieldState} = useController({
    control,
    name: 'serviceHours',
  });
  const isEnabled = targets.fields.length > 0;
  const isPerPriority = targets.fields.length > 1;
  const coverage = serviceHours.value ? 'serviceHours' : 'always';
  const titles = isPerPriority
    ? FORM_PRIORITIES.map(priority => t(`tickets.priorities.${priority}`))
    : [t('sla.allPriorities')];

  function changeEnabled(isOn: boolean): void {
    targets.replace(isOn ? [INITIAL_TARGET] : []);
    serviceHours.onChange(null);
  }

  function changePerPriority(isOn: boolean): void {
    const rows = form.getValues('targets');
    const normalIndex = isPerPriority ? FORM_PRIORITIES.indexOf('normal') : 0;
    const target = rows[normalIndex] ?? INITIAL_TARGET;
    targets.replace(isOn ? FORM_PRIORITIES.map(() => ({...target})) : [target]);
  }

  return (
    <FormScreen
      title={t('sla.title')}
      form={form}
      notice={
        fieldState.error && (
          <Notice tone="danger" message={t('sla.serviceDayRequired')} />
        )
      }
      onSave={values =>
        runCommand('setDefaultSlaPolicy', {slaPolicy: buildPolicy(values)})
      }>
      <RowGroup>
        <SwitchRow
          label={t('records.fields.slaPolicy')}
          hint={t('sla.enabledHint')}
          isOn={isEnabled}
          onChange={changeEnabled}
        />
        {isEnabled && (
          <SwitchRow
            label={t('sla.perPriority')}
            isOn={isPerPriority}
            onChange={changePerPriority}
          />
        )}
      </RowGroup>
      {targets.fields.map(({id}, index) => (
        <TargetFields
          key={id}
          control={control}
          index={index}
          title={titles[index] ?? ''}
        />
      ))}
      {isEnabled && (
        <Section title={t('sla.coverage')}>
          <SegmentedControl
            options={COVERAGES.map(value => ({
              value,
              label: t(`sla.coverages.${value}`),
            }))}
            value={coverage}
            onChange={value =>
              serviceHours.onChange(
                value === 'always'
                  ? null
                  : (serviceHours.value ?? DEFAULT_WORKING_HOURS),
              )
            }
          />
          <Text variant="caption" color="secondaryText">
            {t(`sla.coverageHints.${coverage}`)}
          </Text>
          {serviceHours.value && (
            <WorkingHoursField
              label={t('sla.coverages.serviceHours')}
              workingHours={serviceHours.value}
              onChange={serviceHours.onChange}
            />
          )}
        </Section>
      )}
      <Notice tone="info" message={t('sla.explanation')} />
    </FormScreen>
  );
}
