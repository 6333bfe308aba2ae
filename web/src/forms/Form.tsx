import { Stack, type StackProps } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import type { OfficeForm } from './useOfficeForm';

export function Form<Typed extends FieldValues>({
  form,
  ...stack
}: Pick<StackProps, 'spacing' | 'sx' | 'children'> & { form: OfficeForm<Typed> }): ReactElement {
  return (
    <FormProvider {...form.methods}>
      <Stack component="form" noValidate spacing={2} onSubmit={form.submit} {...stack} />
    </FormProvider>
  );
}

/** Fields side by side, where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2} sx={{ alignItems: { sm: 'start' } }}>
      {children}
    </Stack>
  );
}
