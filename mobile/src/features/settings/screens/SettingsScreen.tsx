import {CommonActions} from '@react-navigation/native';
import {hasPermission} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {TrialCard} from '@app/features/plans';
import type {ScreenProps} from '@app/navigation/routes';
import {useCurrentUser} from '@app/providers/AccountContext';
import {SignOutButton} from '../components/sign-out-button';
import {SETTINGS_GROUPS, SETTINGS_LINKS} from '../settingsLinks';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const links = SETTINGS_LINKS.filter(
    ({permission}) => !permission || hasPermission(role, permission),
  );

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <TrialCard />
        {SETTINGS_GROUPS.filter(group =>
          links.some(link => link.group === group),
        ).map(group => (
          <Section key={group} title={t(`settings.groups.${group}`)}>
            <RowGroup>
              {links
                .filter(link => link.group === group)
                .map(({route, icon, tone, titleKey, hintKey}) => (
                  <ListRow
                    key={route}
                    leading={<IconTile icon={icon} tone={tone} />}
                    title={t(titleKey)}
                    subtitle={t(hintKey)}
                    onPress={() =>
                      navigation.dispatch(CommonActions.navigate(route))
                    }
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
