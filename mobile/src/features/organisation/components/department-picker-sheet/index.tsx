import {canSeeDepartment} from '@servitakt/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {LoadState} from '@app/components/load-state';
import {Notice} from '@app/components/notice';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDepartments} from '../../hooks/useDepartments';
import {DepartmentIcon} from '../department-icon';

interface Props {
  /** Null is the option without a department. A customer stores it as `NO_DEPARTMENT`. */
  selectedId: string | null;
  title?: string;
  /** The label of the null option. */
  noneLabel?: string;
  excludedIds?: readonly string[];
  onSelect: (departmentId: string | null) => void;
  onClose: () => void;
}

/** Offers the departments that the user may see, as a tree. */
export function DepartmentPickerSheet({
  selectedId,
  title,
  noneLabel,
  excludedIds = [],
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const departments = useDepartments();
  const options = departments.rows
    .filter(({id}) => canSeeDepartment(user, id) && !excludedIds.includes(id))
    .map(({id, name, depth}) => ({
      value: id,
      label: name,
      leading: <DepartmentIcon depth={depth} />,
    }));

  return (
    <OptionSheet
      title={title ?? t('records.fields.departmentId')}
      options={[
        {
          value: null,
          label: noneLabel ?? t('organisation.noDepartment'),
          leading: <IconTile icon={CircleSlash} tone="neutral" />,
        },
        ...options,
      ]}
      footer={
        departments.rows.length === 0 && (
          <LoadState
            isCompact
            state={departments}
            empty={
              <Notice
                tone="info"
                message={t('organisation.noDepartmentsYet')}
              />
            }
          />
        )
      }
      selectedValue={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
