import {MINUTE_MS} from '@servitakt/domain';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateSheet} from '@app/components/date-sheet';
import {PickerField} from '@app/components/field/PickerField';
import {FilterChip} from '@app/components/filter-chips';
import {Row} from '@app/components/row';
import {TimeStepper} from '@app/features/organisation';
import {useFormat} from '@app/i18n/useFormat';

const STEP_MS = 15 * MINUTE_MS;
const LAST_MINUTE = 23 * 60 + 45;

/** Returns the first quarter-hour that is at least `minutes` from now. */
export function getDueAtIn(minutes: number): number {
  return Math.ceil((Date.now() + minutes * MINUTE_MS) / STEP_MS) * STEP_MS;
}

/** Uses the device's time zone, in which the app shows every time. */
function setMinuteOfDay(day: moment.MomentInput, minute: number): number {
  return moment(day)
    .startOf('day')
    .hour(Math.floor(minute / 60))
    .minute(minute % 60)
    .valueOf();
}

const PRESETS = [
  {key: 'soon', getDueAt: () => getDueAtIn(0)},
  {key: 'inTwoHours', getDueAt: () => getDueAtIn(120)},
  {
    key: 'tomorrow',
    getDueAt: () => setMinuteOfDay(moment().add(1, 'day'), 9 * 60),
  },
] as const;

export function DueField({
  dueAt,
  onChange,
}: {
  dueAt: number;
  onChange: (dueAt: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const dueMoment = moment(dueAt);
  const minute = dueMoment.hour() * 60 + dueMoment.minute();
  const label = t('records.fields.dueAt');
  return (
    <>
      <PickerField
        label={label}
        value={formatDate(dueAt, 'longDate')}
        placeholder={t('common.choose')}
        renderSheet={close => (
          <DateSheet
            title={label}
            selectedDay={dueMoment.format(moment.HTML5_FMT.DATE)}
            onSelect={day => onChange(setMinuteOfDay(day, minute))}
            onClose={close}
          />
        )}
      />
      <TimeStepper
        label={t('callbacks.time')}
        minute={minute}
        minMinute={0}
        maxMinute={LAST_MINUTE}
        onChange={nextMinute => onChange(setMinuteOfDay(dueAt, nextMinute))}
      />
      <Row isWrapping>
        {PRESETS.map(({key, getDueAt}) => (
          <FilterChip
            key={key}
            label={t(`callbacks.presets.${key}`)}
            isSelected={getDueAt() === dueAt}
            onPress={() => onChange(getDueAt())}
          />
        ))}
      </Row>
    </>
  );
}
