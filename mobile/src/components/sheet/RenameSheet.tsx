import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {Button} from '../button';
import {TextField} from '../field/TextField';
import {FormSheet} from './FormSheet';

interface Props {
  title: string;
  initialName: string;
  schema: z.ZodType<string, string>;
  isAllowedWhileReadOnly?: boolean;
  /** Resolves to whether the name was saved. */
  onSave: (name: string) => Promise<boolean>;
  /** Adds a delete button. The sheet closes first. */
  onDelete?: () => void;
  onClose: () => void;
}

/** Edits a record that consists of its name. */
export function RenameSheet({
  initialName,
  schema,
  onSave,
  onDelete,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(z.object({name: schema}), {name: initialName});
  return (
    <FormSheet {...sheetProps} form={form} onSave={({name}) => onSave(name)}>
      <TextField control={form.control} name="name" label={t('common.name')} />
      {onDelete && (
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="danger"
          onPress={() => {
            sheetProps.onClose();
            onDelete();
          }}
        />
      )}
    </FormSheet>
  );
}
