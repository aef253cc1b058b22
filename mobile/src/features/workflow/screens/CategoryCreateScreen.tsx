import {useState, type ReactElement} from 'react';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useOnlineCommand} from '@app/sync';
import {CategoryForm} from '../components/category-form';

export function CategoryCreateScreen(): ReactElement {
  const runCommand = useOnlineCommand();
  const [id] = useState(useDependencies().device.generateId);
  return (
    <CategoryForm
      category={null}
      onSave={fields => runCommand('createTicketCategory', {...fields, id})}
    />
  );
}
