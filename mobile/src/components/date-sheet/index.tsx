import type {CalendarDay} from '@servitakt/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import type {ReactElement, ReactNode} from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import {useLanguage} from '@app/i18n/useFormat';
import {useTheme} from '@app/theme';
import {Sheet, type SheetProps} from '../sheet';
import {useStyles} from './styles';

const MONDAY = 1;

export interface DayLimits {
  minDay?: CalendarDay;
  maxDay?: CalendarDay;
}

interface Props extends Omit<SheetProps, 'children'>, DayLimits {
  selectedDay: CalendarDay | null;
  /** The sheet closes afterwards. */
  onSelect: (day: CalendarDay) => void;
  footer?: ReactNode;
}

/** Picks one calendar day from a month grid. */
export function DateSheet({
  selectedDay,
  minDay,
  maxDay,
  onSelect,
  footer,
  ...sheetProps
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const language = useLanguage();
  return (
    <Sheet {...sheetProps}>
      <DateTimePicker
        mode="single"
        locale={language}
        firstDayOfWeek={MONDAY}
        date={selectedDay ?? undefined}
        minDate={minDay}
        maxDate={maxDay}
        styles={styles}
        components={{
          IconPrev: <ChevronLeft size={22} color={colors.text} />,
          IconNext: <ChevronRight size={22} color={colors.text} />,
        }}
        onChange={({date}) => {
          sheetProps.onClose();
          // The picker reports midnight in the device's time zone.
          onSelect(moment(date?.valueOf()).format(moment.HTML5_FMT.DATE));
        }}
      />
      {footer}
    </Sheet>
  );
}
