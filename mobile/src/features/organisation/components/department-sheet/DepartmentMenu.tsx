import type {Department} from '@servitakt/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '@app/components/icon-tile';
import {ListRow} from '@app/components/list-row';
import {Sheet} from '@app/components/sheet';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useConfirmedCommand} from '../../hooks/useConfirmedCommand';
import {DepartmentSheet} from '.';

interface Props {
  department: Department;
  onClose: () => void;
}

/** Lists the actions on a department, then shows the sheet of the chosen one. */
export function DepartmentMenu({department, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const runCommand = useConfirmedCommand();
  const [action, setAction] = useState<'edit' | 'addChild' | 'delete' | null>(
    null,
  );
  const {id, name, parentId} = department;

  switch (action) {
    case 'edit':
      return (
        <DepartmentSheet
          department={department}
          initialParentId={parentId}
          onClose={onClose}
        />
      );
    case 'addChild':
      return (
        <DepartmentSheet
          department={null}
          initialParentId={id}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={t('organisation.deleteDepartmentTitle', {name})}
          message={t('organisation.deleteDepartmentMessage')}
          confirmLabel={t('organisation.deleteDepartment')}
          onConfirm={() =>
            void runCommand(
              'deleteDepartment',
              {id},
              t('organisation.departmentDeleted'),
            )
          }
          onClose={onClose}
        />
      );
    case null:
      return (
        <Sheet title={name} onClose={onClose}>
          <View>
            <ListRow
              leading={<IconTile icon={Pencil} />}
              title={t('organisation.editDepartment')}
              onPress={() => setAction('edit')}
            />
            <ListRow
              leading={<IconTile icon={Plus} tone="success" />}
              title={t('organisation.addSubDepartment')}
              onPress={() => setAction('addChild')}
            />
            <ListRow
              leading={<IconTile icon={Trash} tone="danger" />}
              title={t('organisation.deleteDepartment')}
              onPress={() => setAction('delete')}
            />
          </View>
        </Sheet>
      );
  }
}
