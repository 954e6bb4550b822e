import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { problemName } from '@/domain/forms/fields';

export const useSchemaForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaults: NoInfer<Input>,
) =>
  useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: problemName }),
    defaultValues: defaults as DefaultValues<Input>,
  });
