import { Alert, Link } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Link as RouterLink, useLocation, useNavigate } from 'react-router';
import { setPasswordSchema, type Me } from '@jobcard/domain';
import { Form } from '../../forms/Form';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useSetPasswordMutation } from '../../store/accountApi';
import { AccountCard } from './AccountCard';
import { PasswordInput, Submit, useBeginSession } from './parts';
import { PhoneAppGuide } from './PhoneAppGuide';

const passwordSchema = setPasswordSchema.pick(['password']);

/** An invitation or reset link. Its token follows the #, which a browser never sends or logs. */
export function WelcomePage(): ReactElement {
  const token = useLocation().hash.slice(1);
  const navigate = useNavigate();
  const beginSession = useBeginSession();
  const [setPassword] = useSetPasswordMutation();
  const [employee, setEmployee] = useState<Pick<Me, 'user' | 'company'> & { token: string }>();
  const form = useOfficeForm({
    initial: { password: '' },
    schema: passwordSchema,
    save: ({ input }) => setPassword({ ...input, token }).unwrap(),
    onSaved(reply) {
      form.restart({ password: '' });
      // An employee has no use for an office session, and an admin who tries the link keeps theirs.
      if (reply.user.role === 'employee')
        return setEmployee({ user: reply.user, company: reply.company, token });
      beginSession(reply);
      return navigate('/jobs', { replace: true });
    },
  });
  if (employee?.token === token) return <PhoneAppGuide me={employee} />;
  return (
    <AccountCard
      title="Choose your password"
      lead="You will sign in with your e-mail address and this password."
      footer={
        <>
          Already chose one?{' '}
          <Link component={RouterLink} to="/sign-in">
            Sign in
          </Link>
        </>
      }
    >
      {token ? (
        <Form form={form}>
          <PasswordInput isNew autoFocus />
          <Submit form={form} label="Set password" />
        </Form>
      ) : (
        <Alert severity="error">
          This link is cut short. Open the whole link, or ask your admin for a new one.
        </Alert>
      )}
    </AccountCard>
  );
}
