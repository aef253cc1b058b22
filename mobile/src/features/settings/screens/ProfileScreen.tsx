import {displayPreferencesSchema} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '@app/components/field';
import {RowGroup, ValueRow} from '@app/components/list-row';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {useAccount} from '@app/providers/AccountContext';
import {useDisplayStore} from '@app/store/display.store';
import {useSavePreferences} from '../hooks/usePreferences';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {user, tenant} = useAccount();
  const {language, theme} = useDisplayStore();
  const savePreferences = useSavePreferences();

  return (
    <Screen title={t('settings.profile')}>
      <ScrollBody>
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
            <ValueRow label={t('common.name')}>{user.name}</ValueRow>
            <ValueRow label={t('common.email')}>{user.email}</ValueRow>
            <ValueRow label={t('settings.role')}>
              {t(`common.roles.${user.role}`)}
            </ValueRow>
            <ValueRow label={t('settings.company')}>{tenant.name}</ValueRow>
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
