import {getCalendarDay, getYear} from '@servitakt/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {Screen, ScrollBody} from '@app/components/screen';
import {Text} from '@app/components/text';
import {CustomHolidays} from '../components/custom-holidays';
import {PublicHolidays} from '../components/public-holidays';

export function HolidaysScreen(): ReactElement {
  const {t} = useTranslation();
  const [year, setYear] = useState(() => getYear(getCalendarDay(Date.now())));
  return (
    <Screen
      title={t('company.holidays')}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('company.previousYear')}
            color="onHeaderSecondary"
            onPress={() => setYear(year - 1)}
          />
          <Text variant="section" color="onHeaderAccent" aria-live="polite">
            {year}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('company.nextYear')}
            color="onHeaderSecondary"
            onPress={() => setYear(year + 1)}
          />
        </>
      }>
      <ScrollBody>
        <CustomHolidays year={year} onAdded={day => setYear(getYear(day))} />
        <PublicHolidays year={year} />
      </ScrollBody>
    </Screen>
  );
}
