import {createStyles, MIN_TOUCH_SIZE, radius, typography} from '@app/theme';

/** The keys are the part names of react-native-ui-datepicker. */
export const useStyles = createStyles(({colors}) => {
  const cell = {borderRadius: radius.control};
  const label = {...typography.body, color: colors.text};
  const heading = {...typography.section, color: colors.text};
  const selected = {backgroundColor: colors.primary};
  const selectedLabel = {...typography.strong, color: colors.onPrimary};
  const arrow = {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    button_prev: arrow,
    button_next: arrow,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: {...typography.label, color: colors.secondaryText},
    day: cell,
    month: cell,
    year: cell,
    day_label: label,
    month_label: label,
    year_label: label,
    today: {backgroundColor: colors.accentHalo},
    today_label: {...typography.strong, color: colors.accentText},
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled: {opacity: 0.35},
  };
});
