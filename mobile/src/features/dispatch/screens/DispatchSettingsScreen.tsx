import {SCORE_WEIGHTS} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {SwitchRow} from '@app/components/switch-row';
import {Text} from '@app/components/text';
import {ModuleGate} from '@app/features/plans';
import {useAccount} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';
import {convertToPoints, SCORE_TERMS} from '../appearance';

export function DispatchSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {tenant} = useAccount();
  const runCommand = useOnlineCommand();
  const [isSaving, setIsSaving] = useState(false);

  async function saveSetting(isOn: boolean): Promise<void> {
    setIsSaving(true);
    await runCommand('setIncomingDispatch', {dispatchesIncomingTickets: isOn});
    setIsSaving(false);
  }

  return (
    <ModuleGate module="dispatch" title={t('dispatch.title')}>
      <Screen title={t('dispatch.title')}>
        <ScrollBody>
          <RowGroup>
            <SwitchRow
              label={t('records.fields.dispatchesIncomingTickets')}
              hint={t('dispatch.incomingHint')}
              isOn={tenant.dispatchesIncomingTickets}
              isDisabled={isSaving}
              onChange={isOn => void saveSetting(isOn)}
            />
          </RowGroup>
          <Section title={t('dispatch.scoring')}>
            <RowGroup>
              {SCORE_TERMS.map(({term, icon, tone}) => (
                <ListRow
                  key={term}
                  title={t(`dispatch.terms.${term}`)}
                  subtitle={t(`dispatch.termHints.${term}`)}
                  leading={<IconTile icon={icon} tone={tone} />}
                  trailing={
                    <Chip label={`${convertToPoints(SCORE_WEIGHTS[term])} %`} />
                  }
                />
              ))}
            </RowGroup>
            <Text variant="caption" color="secondaryText">
              {t('dispatch.tieRule')}
            </Text>
          </Section>
          <Notice tone="info" message={t('dispatch.eligibilityHint')} />
        </ScrollBody>
      </Screen>
    </ModuleGate>
  );
}
