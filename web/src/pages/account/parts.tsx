import VisibilityOffOutlined from '@mui/icons-material/VisibilityOffOutlined';
import VisibilityOutlined from '@mui/icons-material/VisibilityOutlined';
import { Button, IconButton } from '@mui/material';
import { useState, type ReactElement } from 'react';
import type { LoginReply } from '@jobcard/domain';
import { ProblemAlert } from '../../components/ProblemAlert';
import { TextInput } from '../../forms/fields';
import { useAppDispatch } from '../../store/hooks';
import { sessionSet } from '../../store/sessionSlice';

export function useBeginSession(): (reply: LoginReply) => void {
  const dispatch = useAppDispatch();
  return ({ accessToken, refreshToken, user }) =>
    void dispatch(sessionSet({ accessToken, refreshToken, userId: user.id }));
}

export function PasswordInput({ isNew, autoFocus }: { isNew?: boolean; autoFocus?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextInput
      name="password"
      label="Password"
      type={shown ? 'text' : 'password'}
      autoFocus={autoFocus}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      helperText={isNew && 'At least 8 characters.'}
      after={
        <IconButton
          edge="end"
          aria-label={shown ? 'Hide what I type' : 'Show what I type'}
          onClick={() => setShown(!shown)}
        >
          {shown ? <VisibilityOffOutlined /> : <VisibilityOutlined />}
        </IconButton>
      }
    />
  );
}

export function Submit({
  form,
  label,
}: {
  form: { error: unknown; saving: boolean };
  label: string;
}): ReactElement {
  return (
    <>
      <ProblemAlert error={form.error} />
      <Button type="submit" variant="contained" size="large" loading={form.saving} sx={{ minHeight: 48 }}>
        {label}
      </Button>
    </>
  );
}
