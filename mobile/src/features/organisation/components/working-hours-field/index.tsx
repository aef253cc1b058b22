import {
  DEFAULT_SHIFT,
  MINUTES_PER_DAY,
  type Shift,
  type WorkingHours,
} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Field} from '@app/components/field';
import {Sheet} from '@app/components/sheet';
import {SwitchRow} from '@app/components/switch-row';
import {WEEKDAYS} from '@app/i18n/describeWorkingHours';
import {STEP_MINUTES, TimeStepper} from './TimeStepper';
import {WeekTable} from './WeekTable';

interface Props {
  label?: string;
  workingHours: WorkingHours;
  onChange: (workingHours: WorkingHours) => void;
}

export function WorkingHoursField({
  label,
  workingHours,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [dayIndex, setDayIndex] = useState<number | null>(null);
  const weekday = dayIndex === null ? null : WEEKDAYS[dayIndex];
  const shift = dayIndex === null ? null : workingHours[dayIndex];
  const closeSheet = (): void => setDayIndex(null);

  function changeShift(nextShift: Shift | null): void {
    onChange(
      workingHours.map((other, index) =>
        index === dayIndex ? nextShift : other,
      ),
    );
  }

  function copyToWorkingDays(source: Shift): void {
    onChange(workingHours.map(other => other && source));
    closeSheet();
  }

  return (
    <Field label={label ?? t('records.fields.workingHours')}>
      <WeekTable workingHours={workingHours} onSelectDay={setDayIndex} />
      {weekday && (
        <Sheet
          title={t(`organisation.weekdays.${weekday}`)}
          onClose={closeSheet}>
          <SwitchRow
            label={t('organisation.workingDay')}
            isOn={Boolean(shift)}
            onChange={isOn => changeShift(isOn ? DEFAULT_SHIFT : null)}
          />
          {shift && (
            <>
              <TimeStepper
                label={t('organisation.shiftStart')}
                minute={shift.startMinute}
                minMinute={0}
                maxMinute={shift.endMinute - STEP_MINUTES}
                onChange={startMinute => changeShift({...shift, startMinute})}
              />
              <TimeStepper
                label={t('organisation.shiftEnd')}
                minute={shift.endMinute}
                minMinute={shift.startMinute + STEP_MINUTES}
                maxMinute={MINUTES_PER_DAY}
                onChange={endMinute => changeShift({...shift, endMinute})}
              />
              <Button
                label={t('organisation.copyToWorkingDays')}
                variant="secondary"
                onPress={() => copyToWorkingDays(shift)}
              />
            </>
          )}
          <Button label={t('organisation.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </Field>
  );
}
