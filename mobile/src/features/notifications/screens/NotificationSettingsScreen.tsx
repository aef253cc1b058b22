import {
  isChannelEnabled,
  listNotificationKinds,
  type AlertChannel,
} from '@servitakt/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {RowGroup} from '@app/components/list-row';
import {LoadState} from '@app/components/load-state';
import {PermissionCard} from '@app/components/permission-card';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {SwitchRow} from '@app/components/switch-row';
import {Text} from '@app/components/text';
import {useDevicePermission} from '@app/hooks/useDevicePermission';
import {useCurrentUser} from '@app/providers/AccountContext';
import {KIND_APPEARANCE} from '../appearance';
import {useNotificationSettings} from '../hooks/useNotificationSettings';

function ChannelSection({
  channel,
  isDisabled = false,
}: {
  channel: AlertChannel;
  isDisabled?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {role, email} = useCurrentUser();
  const {settings, saveSettings} = useNotificationSettings();
  return (
    <Section title={t(`notifications.channels.${channel}`)}>
      <Text variant="caption" color="secondaryText">
        {t(`notifications.channelHints.${channel}`, {email})}
      </Text>
      <RowGroup>
        {listNotificationKinds(role).map(kind => (
          <SwitchRow
            key={kind}
            label={t(`notifications.kinds.${kind}`)}
            leading={<IconTile {...KIND_APPEARANCE[kind]} />}
            isOn={isChannelEnabled(settings, channel, kind)}
            isDisabled={isDisabled}
            onChange={isOn =>
              saveSettings({[channel]: {...settings?.[channel], [kind]: isOn}})
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {status} = useDevicePermission('notifications');
  const settingsState = useNotificationSettings();
  const sections = (
    <>
      <ChannelSection channel="device" isDisabled={status === 'denied'} />
      <ChannelSection channel="mail" />
    </>
  );
  return (
    <Screen title={t('notifications.settingsTitle')}>
      <ScrollBody>
        <PermissionCard permission="notifications" icon={BellRing} />
        <LoadState state={settingsState} empty={sections} />
      </ScrollBody>
    </Screen>
  );
}
