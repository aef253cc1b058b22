import {
  listCustomHolidays,
  type CalendarDay,
  type CustomHoliday,
} from '@servitakt/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {Section} from '@app/components/section';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import {useFormat} from '@app/i18n/useFormat';
import {useAccount} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';
import {DayTile} from '../day-tile';
import {HolidaySheet} from './HolidaySheet';

interface Props {
  year: number;
  onAdded: (day: CalendarDay) => void;
}

export function CustomHolidays({year, onAdded}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const runCommand = useOnlineCommand();
  const addSheet = useToggle();
  const [holidayToRemove, setHolidayToRemove] = useState<CustomHoliday | null>(
    null,
  );
  const occurrences = listCustomHolidays(
    year,
    useAccount().tenant.customHolidays,
  );

  async function addHoliday(holiday: CustomHoliday): Promise<boolean> {
    const isSaved = await runCommand('addCustomHoliday', holiday);
    if (isSaved) onAdded(holiday.day);
    return isSaved;
  }

  return (
    <Section title={t('records.fields.customHolidays')}>
      <RowGroup>
        {occurrences.map(({holiday, day}) => (
          <ListRow
            key={holiday.day}
            leading={<DayTile day={day} />}
            title={holiday.name}
            subtitle={
              holiday.isYearly
                ? t('records.fields.isYearly')
                : formatDate(day, 'longDate')
            }
            trailing={
              <IconButton
                icon={Trash}
                label={t('company.removeHoliday', {name: holiday.name})}
                color="secondaryText"
                onPress={() => setHolidayToRemove(holiday)}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon={CalendarPlus} tone="warning" />}
          title={t('company.addHoliday')}
          subtitle={
            occurrences.length === 0 ? t('company.noCustomHolidaysHint') : null
          }
          onPress={addSheet.open}
        />
      </RowGroup>
      {addSheet.isOpen && (
        <HolidaySheet onSave={addHoliday} onClose={addSheet.close} />
      )}
      {holidayToRemove && (
        <ConfirmSheet
          title={t('company.removeHoliday', {name: holidayToRemove.name})}
          message={t(
            holidayToRemove.isYearly
              ? 'company.removeYearlyMessage'
              : 'company.removeOnceMessage',
          )}
          confirmLabel={t('company.remove')}
          onConfirm={() =>
            void runCommand('removeCustomHoliday', {day: holidayToRemove.day})
          }
          onClose={() => setHolidayToRemove(null)}
        />
      )}
    </Section>
  );
}
