import { Alert, Button, type ButtonProps } from '@mui/material';
import { getIssueMessage } from '@pasyal/core/contracts/admin/getIssueMessage';
import type { ReactElement, ReactNode, SubmitEvent } from 'react';
import {
  FormProvider,
  set,
  useForm,
  useFormState,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../api/getErrorMessage';
import { getErrorDetails } from '../api/RequestError';

function createResolver(schema: z.ZodType): Resolver {
  return values => {
    const result = schema.safeParse(values, { error: getIssueMessage });
    if (result.success) return { values: result.data as FieldValues, errors: {} };
    const errors = {};
    for (const { path, code, message } of result.error.issues.toReversed())
      set(errors, path.join('.'), { type: code, message });
    return { values: {}, errors };
  };
}

export interface SchemaFormProps<Schema extends z.ZodType> {
  schema: Schema;
  defaultValues?: FieldValues;
  /** Receives the parsed values. If it rejects, the form keeps them and shows the error. */
  onSubmit: (values: z.output<Schema>) => unknown;
  children?: ReactNode;
}

/** A form that validates with a contract's schema and shows the server's errors at their fields. */
export function SchemaForm<Schema extends z.ZodType>({
  schema,
  defaultValues,
  onSubmit,
  children,
}: SchemaFormProps<Schema>): ReactElement {
  const form = useForm({ defaultValues, resolver: createResolver(schema) });

  function showServerError(error: unknown): void {
    const { fields = {}, currentValues = {} } = getErrorDetails(error);
    // RECORD_CHANGED reports what the server holds now, so that the next submission is accepted.
    for (const [path, value] of Object.entries(currentValues as object)) form.setValue(path, value);
    for (const [path, message] of Object.entries(fields).toReversed())
      form.setError(path, { message }, { shouldFocus: true });
    form.setError('root', { message: getErrorMessage(error) });
  }

  async function submitValues(values: FieldValues): Promise<void> {
    try {
      await onSubmit(values as z.output<Schema>);
    } catch (error) {
      showServerError(error);
    }
  }

  function handleSubmit(event: SubmitEvent): Promise<void> {
    // React bubbles the event from a dialog's form to the form that rendered the dialog.
    event.stopPropagation();
    return form.handleSubmit(submitValues)(event);
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={handleSubmit}>
        {children}
      </form>
    </FormProvider>
  );
}

/** Shows why the server refused the surrounding SchemaForm. */
export function FormError(): ReactElement | null {
  const message = useFormState().errors.root?.message;
  return message ? <Alert severity="error">{message}</Alert> : null;
}

export function SubmitButton(props: ButtonProps): ReactElement {
  const { isSubmitting } = useFormState();
  return <Button type="submit" variant="contained" loading={isSubmitting} {...props} />;
}
