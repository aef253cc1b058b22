import {displayPreferencesSchema} from '@servitakt/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Field} from '@app/components/field';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup, ValueRow} from '@app/components/list-row';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import {useAnyAccount} from '@app/providers/AccountContext';
import {useDisplayStore} from '@app/store/display.store';
import {useOnlineCommand} from '@app/sync';
import {NameSheet} from '../components/name-sheet';
import {PasswordSheet} from '../components/password-sheet';
import {SignOutButton} from '../components/sign-out-button';
import {useSavePreferences} from '../hooks/usePreferences';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const account = useAnyAccount();
  const {user} = account;
  const {language, theme} = useDisplayStore();
  const savePreferences = useSavePreferences();
  const runCommand = useOnlineCommand();
  const nameChange = useToggle();
  const passwordChange = useToggle();
  const revocation = useToggle();

  return (
    <Screen title={t('settings.profile')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.name} size={56} />}
            title={user.name}
            subtitle={user.email}
          />
          <ValueRow label={t('settings.role')}>
            {t(`common.roles.${user.role}`)}
          </ValueRow>
          {'tenant' in account ? (
            <ValueRow label={t('settings.company')}>
              {account.tenant.name}
            </ValueRow>
          ) : (
            <ValueRow label={t('portal.provider')}>
              {account.portalTenant.name}
            </ValueRow>
          )}
        </RowGroup>
        <Section title={t('settings.display')}>
          <Field label={t('records.fields.language')}>
            <SegmentedControl
              options={displayPreferencesSchema.shape.language.options.map(
                value => ({value, label: t(`common.languages.${value}`)}),
              )}
              value={language}
              onChange={value => savePreferences({language: value})}
            />
          </Field>
          <Field label={t('records.fields.theme')}>
            <SegmentedControl
              options={displayPreferencesSchema.shape.theme.options.map(
                value => ({value, label: t(`settings.themes.${value}`)}),
              )}
              value={theme}
              onChange={value => savePreferences({theme: value})}
            />
          </Field>
        </Section>
        <Section title={t('settings.account')}>
          <RowGroup>
            <ListRow
              leading={<IconTile icon={Pencil} />}
              title={t('settings.changeName')}
              onPress={nameChange.open}
            />
            <ListRow
              leading={<IconTile icon={KeyRound} tone="warning" />}
              title={t('settings.changePassword')}
              onPress={passwordChange.open}
            />
            <ListRow
              leading={<IconTile icon={LogOut} tone="danger" />}
              title={t('settings.signOutEverywhere')}
              subtitle={t('settings.signOutEverywhereHint')}
              onPress={revocation.open}
            />
          </RowGroup>
        </Section>
        {user.role === 'portal' && <SignOutButton />}
      </ScrollBody>
      {nameChange.isOpen && <NameSheet onClose={nameChange.close} />}
      {passwordChange.isOpen && (
        <PasswordSheet onClose={passwordChange.close} />
      )}
      {revocation.isOpen && (
        <ConfirmSheet
          title={t('settings.signOutEverywhereTitle')}
          message={t('settings.signOutEverywhereMessage')}
          confirmLabel={t('settings.signOutEverywhere')}
          onConfirm={() => void runCommand('revokeOwnSessions', {})}
          onClose={revocation.close}
        />
      )}
    </Screen>
  );
}
