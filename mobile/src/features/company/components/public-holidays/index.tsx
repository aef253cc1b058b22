import {useNavigation} from '@react-navigation/native';
import {listPublicHolidays} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@app/components/list-row';
import {Section} from '@app/components/section';
import {SwitchRow} from '@app/components/switch-row';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {useAccount} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';
import {DayTile} from '../day-tile';

export function PublicHolidays({year}: {year: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  const runCommand = useOnlineCommand();
  const {state, excludedHolidays} = useAccount().tenant;

  return (
    <Section
      title={state ? t(`common.states.${state}`) : t('company.nationwide')}
      action={{
        label: t(state ? 'company.changeState' : 'company.chooseState'),
        onPress: () => navigation.navigate('Company'),
      }}>
      <Text variant="caption" color="secondaryText">
        {t('company.publicHint')}
      </Text>
      <RowGroup>
        {listPublicHolidays(year, state).map(({holiday, day}) => {
          const isExcluded = excludedHolidays.includes(holiday);
          return (
            <SwitchRow
              key={holiday}
              leading={<DayTile day={day} />}
              label={t(`company.holidayNames.${holiday}`)}
              hint={
                isExcluded
                  ? t('company.workingDay')
                  : formatDate(day, 'longDate')
              }
              isOn={!isExcluded}
              onChange={isObserved =>
                void runCommand('setPublicHolidayObserved', {
                  holiday,
                  isObserved,
                })
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
