import {prioritySchema, type Priority} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet, type Option} from '@app/components/sheet/OptionSheet';
import {PRIORITY_APPEARANCES} from '../../appearance';

interface Props<Extra> {
  selected: Priority | Extra;
  extraOptions?: Option<Extra>[];
  onSelect: (priority: Priority | Extra) => void;
  onClose: () => void;
}

export function PrioritySheet<Extra extends undefined = never>({
  selected,
  extraOptions = [],
  onSelect,
  onClose,
}: Props<Extra>): ReactElement {
  const {t} = useTranslation();
  const options = prioritySchema.options.map(value => ({
    value,
    label: t(`tickets.priorities.${value}`),
    leading: <IconTile {...PRIORITY_APPEARANCES[value]} />,
  }));
  return (
    <OptionSheet<Priority | Extra>
      title={t('tickets.priority')}
      options={[...extraOptions, ...options.reverse()]}
      selectedValue={selected}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
