import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../icon-tile';
import {OptionSheet} from '../sheet/OptionSheet';

interface Props {
  title: string;
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
  onClose: () => void;
}

export function MoveSheet({
  title,
  index,
  rowCount,
  onMove,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <OptionSheet
      title={title}
      options={[
        {
          value: index - 1,
          label: t('common.moveUp'),
          leading: <IconTile icon={ArrowUp} tone="neutral" />,
          isDisabled: index === 0,
        },
        {
          value: index + 1,
          label: t('common.moveDown'),
          leading: <IconTile icon={ArrowDown} tone="neutral" />,
          isDisabled: index === rowCount - 1,
        },
      ]}
      onSelect={onMove}
      onClose={onClose}
    />
  );
}
