import type {Module} from '@servitakt/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tile} from '@app/components/tile-grid';
import {useMissingPlan} from '../../hooks/useMissingPlan';

/** Shows a lock and names the plan if the tenant lacks `module`. It still opens the module's screen. */
export function ModuleTile({
  module,
  ...tileProps
}: ComponentProps<typeof Tile> & {module: Module}): ReactElement {
  const {t} = useTranslation();
  const plan = useMissingPlan(module);
  if (!plan) return <Tile {...tileProps} />;
  return (
    <Tile
      {...tileProps}
      icon={Lock}
      tone="neutral"
      caption={t('plans.lockedTitle', {plan: t(`common.plans.${plan}`)})}
    />
  );
}
