import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Navigate, Link as RouterLink } from 'react-router';
import { signUpSchema, TRIAL_DAYS } from '@jobcard/domain';
import { TextInput } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useSignUpMutation } from '../../store/accountApi';
import { useAppSelector } from '../../store/hooks';
import { AccountCard } from './AccountCard';
import { PasswordInput, Submit, useBeginSession } from './parts';

export function SignUpPage(): ReactElement {
  const signedIn = useAppSelector((state) => state.session.current !== null);
  const [signUp] = useSignUpMutation();
  const form = useOfficeForm({
    initial: { companyName: '', fullName: '', email: '', password: '' },
    schema: signUpSchema,
    save: ({ input }) => signUp(input).unwrap(),
    onSaved: useBeginSession(),
  });
  if (signedIn) return <Navigate to="/jobs" replace />;
  return (
    <AccountCard
      title="Set up your company"
      lead={`Free for ${TRIAL_DAYS} days. No card is needed.`}
      footer={
        <>
          Already have an account?{' '}
          <Link component={RouterLink} to="/sign-in">
            Sign in
          </Link>
        </>
      }
    >
      <Form form={form}>
        <TextInput name="companyName" label="Company name" autoComplete="organization" autoFocus />
        <TextInput name="fullName" label="Your name" autoComplete="name" />
        <TextInput name="email" label="E-mail" inputMode="email" autoComplete="username" />
        <PasswordInput isNew />
        <Submit form={form} label="Start free trial" />
      </Form>
    </AccountCard>
  );
}
