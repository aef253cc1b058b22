import {formatAddress, type Site} from '@servitakt/domain';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, type Action} from '@app/components/action-bar';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useOpenLink} from '@app/hooks/useOpenLink';

/** A phone number, mail address or postal address. One without a value is left out. */
interface LinkTarget {
  label: string;
  value: string | null;
}

interface LinkMenu extends Omit<Action, 'onPress'> {
  targets: {label: string; value: string}[];
  openTarget: (value: string) => void;
}

interface Props {
  phones: readonly LinkTarget[];
  emails: readonly LinkTarget[];
  sites: readonly Site[];
  /** Undefined disables the action. */
  onCreateTicket: (() => void) | undefined;
}

/** New ticket, call, mail and route. An action with several targets asks which one to open. */
export function LinkActions({
  phones,
  emails,
  sites,
  onCreateTicket,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {callPhone, writeMail, openRoute} = useOpenLink();
  const [menu, setMenu] = useState<LinkMenu | null>(null);
  const addresses = sites.map(site => ({
    label: site.name ?? site.city,
    value: formatAddress(site),
  }));

  function buildAction(
    action: Omit<LinkMenu, 'targets'>,
    candidates: readonly LinkTarget[],
  ): Action {
    const targets = candidates.flatMap(({label, value}) =>
      value ? [{label, value}] : [],
    );
    const [firstTarget] = targets;
    if (!firstTarget) return {...action, onPress: undefined};
    return {
      ...action,
      onPress: () =>
        targets.length === 1
          ? action.openTarget(firstTarget.value)
          : setMenu({...action, targets}),
    };
  }

  return (
    <>
      <ActionBar
        actions={[
          {icon: Plus, label: t('tickets.ticket'), onPress: onCreateTicket},
          buildAction(
            {icon: Phone, label: t('common.call'), openTarget: callPhone},
            phones,
          ),
          buildAction(
            {icon: Mail, label: t('common.email'), openTarget: writeMail},
            emails,
          ),
          buildAction(
            {
              icon: Navigation,
              label: t('customers.route'),
              openTarget: openRoute,
            },
            addresses,
          ),
        ]}
      />
      {menu && (
        <OptionSheet
          title={menu.label}
          options={menu.targets.map(({label, value}, index) => ({
            // Two targets may share a value, so the index identifies an option.
            value: index,
            label,
            hint: value,
            leading: <IconTile icon={menu.icon} />,
          }))}
          onSelect={index => {
            const target = menu.targets[index];
            if (target) menu.openTarget(target.value);
          }}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}
