import {categoryFieldsSchema, type CategoryFields} from '@servitakt/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {SkillsField} from '@app/features/organisation';
import {useSchemaForm} from '@app/hooks/useSchemaForm';

function parseKeywords(text: string): string[] {
  const keywords = text.split(/[,;\n]/).map(keyword => keyword.trim());
  return [...new Set(keywords)].filter(keyword => keyword !== '');
}

const formSchema = categoryFieldsSchema.extend({
  keywords: z
    .string()
    .transform(parseKeywords)
    .refine(
      keywords =>
        categoryFieldsSchema.shape.keywords.safeParse(keywords).success,
    ),
});

interface Props {
  /** Null for a new category. */
  category: CategoryFields | null;
  onSave: (fields: CategoryFields) => Promise<boolean>;
  footer?: ReactNode;
}

export function CategoryForm({category, onSave, footer}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(formSchema, {
    name: category?.name ?? '',
    skills: category?.skills ?? [],
    keywords: category?.keywords.join(', ') ?? '',
  });
  return (
    <FormScreen
      title={t(category ? 'workflow.editCategory' : 'workflow.newCategory')}
      form={form}
      onSave={onSave}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('workflow.categoryPlaceholder')}
        autoFocus={!category}
      />
      <TextField
        control={form.control}
        name="keywords"
        kind="multiline"
        label={t('records.fields.keywords')}
        placeholder={t('workflow.keywordsPlaceholder')}
        hint={t('workflow.keywordsHint')}
      />
      <SkillsField
        control={form.control}
        name="skills"
        label={t('records.fields.requiredSkills')}
        hint={t('workflow.skillsHint')}
      />
      {footer}
    </FormScreen>
  );
}
