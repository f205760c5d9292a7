import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {getIssueMessage} from '../../../domain/validation';
import {useLanguage} from '../../language/useLanguage';

/** A form checked as it is typed, by the same schema as the server's. */
export const useSchemaForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) => {
  const language = useLanguage();
  return useForm<Input, unknown, Output>({
    defaultValues,
    mode: 'all',
    resolver: zodResolver(schema, {
      error: issue => getIssueMessage(issue)[language],
    }),
  });
};
