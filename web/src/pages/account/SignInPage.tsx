import { Alert, Link, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Navigate, Link as RouterLink, useLocation } from 'react-router';
import { loginSchema, TRIAL_DAYS } from '@jobcard/domain';
import { TextInput } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useSignInMutation } from '../../store/accountApi';
import { useAppSelector } from '../../store/hooks';
import { AccountCard } from './AccountCard';
import { PasswordInput, Submit, useBeginSession } from './parts';

export function SignInPage(): ReactElement {
  const { current, endedBecause } = useAppSelector((state) => state.session);
  const wanted: unknown = useLocation().state;
  const [signIn] = useSignInMutation();
  const form = useOfficeForm({
    initial: { email: '', password: '' },
    schema: loginSchema,
    save: ({ input }) => signIn(input).unwrap(),
    onSaved: useBeginSession(),
  });
  if (current) return <Navigate to={typeof wanted === 'string' ? wanted : '/jobs'} replace />;
  return (
    <AccountCard
      title="Sign in to the office"
      footer={
        <>
          New here?{' '}
          <Link component={RouterLink} to="/sign-up">
            Start a free {TRIAL_DAYS}-day trial
          </Link>
        </>
      }
    >
      <Form form={form}>
        {endedBecause && <Alert severity="warning">{endedBecause}</Alert>}
        <TextInput name="email" label="E-mail" inputMode="email" autoComplete="username" autoFocus />
        <PasswordInput />
        <Submit form={form} label="Sign in" />
        <Typography variant="body2" color="textSecondary">
          Forgot your password? Ask your company's admin for a reset link.
        </Typography>
      </Form>
    </AccountCard>
  );
}
