import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {describeIssue} from '@app/i18n/describeIssue';

/** A form that validates with a domain schema and reports issues in the user's language. */
export function useSchemaForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {
      error: (issue: z.core.$ZodRawIssue) => describeIssue(t, issue),
    }),
    defaultValues,
  });
}
