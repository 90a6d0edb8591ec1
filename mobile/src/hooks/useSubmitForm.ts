import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { messageOf } from '../stores/toast';

/** A form checked by the schema that the server uses. A refusal becomes `error`, and what was typed stays. */
export function useSubmitForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output) => Promise<unknown>,
) {
  const { control, handleSubmit, setError, formState } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submit = handleSubmit((values) =>
    send(values).catch((error: unknown) => setError('root', { message: messageOf(error) })),
  );
  return {
    control,
    busy: formState.isSubmitting,
    error: formState.errors.root?.message,
    submit: () => void (formState.isSubmitting || submit()),
  };
}
