import { yupResolver } from '@hookform/resolvers/yup';
import { countOf, loginSchema, RADII, type LoginInput } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { string } from 'yup';
import appIcon from '../assets/icon.png';
import { ActionButton } from '../components/ActionButton';
import { CompanyLogo } from '../components/CompanyLogo';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { FormText } from '../components/TextField';
import { shared } from '../constants/sharedStyles';
import { TOUCH_TARGET } from '../constants/theme';
import { useAttempt } from '../hooks/useAttempt';
import { builtInServerUrl, checkedServerUrl } from '../services/serverAddress';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAccount, signIn } from '../store/sessionSlice';
import type { SessionView, SignedOutReason, UnsentWork } from '../types/phone';
import { fieldOf, messageOf } from '../utils/failures';

const schema = loginSchema.shape({ serverUrl: string().defined() });
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
const LOGO_SIZE = 72;

const REASONS: Record<SignedOutReason, string> = {
  signed_out: '',
  session_ended: 'Your session has ended. Sign in again.',
  deactivated: 'Your account has been deactivated. Ask your admin to reactivate it.',
};

/** The address is named only where it is not the one on the form. */
function describeUnsent({ fullName, serverUrl, changes }: UnsentWork, shownUrl: string): string {
  const where = serverUrl && serverUrl !== shownUrl ? ` to the server that was at ${serverUrl}` : '';
  return `${countOf(changes, 'change')} ${changes === 1 ? 'is' : 'are'} kept on this phone, to be sent when ${fullName ?? 'another user'} signs in${where}.`;
}

function whySignedOut(session: SessionView, shownUrl: string): string {
  if (session.phase !== 'signed_out') return '';
  const unsent = session.unsent.map((work) => describeUnsent(work, shownUrl));
  return [REASONS[session.reason], ...unsent].join(' ').trim();
}

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const last = useAppSelector(selectAccount);
  const { busy, error, run } = useAttempt();
  const [passwordShown, setPasswordShown] = useState(false);
  const builtIn = builtInServerUrl();
  const serverUrl = builtIn ?? last?.serverUrl ?? '';
  const why = useAppSelector((state) => whySignedOut(state.session, serverUrl));
  const { control, handleSubmit, setError, setFocus } = useForm<LoginInput & { serverUrl: string }>({
    resolver: yupResolver(schema),
    defaultValues: {
      serverUrl,
      email: last?.user.email ?? '',
      password: '',
    },
  });

  const send = handleSubmit(async (typed) => {
    try {
      await dispatch(signIn({ ...typed, serverUrl: checkedServerUrl(typed.serverUrl) }));
    } catch (failure) {
      const field = fieldOf(failure, builtIn ? ['email', 'password'] : ['email', 'password', 'serverUrl']);
      if (!field) throw failure;
      setError(field, { message: messageOf(failure) });
    }
  });
  const submit = (): void => void run(send);

  return (
    <Page>
      <View style={styles.brand}>
        {last ? (
          <CompanyLogo account={last} size={LOGO_SIZE} />
        ) : (
          <Image aria-hidden source={appIcon} style={styles.icon} />
        )}
        <Text role="heading" variant={last ? 'titleLarge' : 'headlineLarge'} style={shared.centred}>
          {last?.company.name ?? 'Job Card'}
        </Text>
        <Text variant="bodyLarge" style={[shared.centred, shared.muted]}>
          Sign in to see your jobs
        </Text>
      </View>
      <Notice tone="warning" message={why} />
      <View style={[shared.card, styles.form]}>
        {!builtIn && (
          <FormText
            control={control}
            name="serverUrl"
            label="Server address"
            placeholder="jobs.example.co.za"
            inputMode="url"
            {...AS_TYPED}
          />
        )}
        <FormText
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
          {...AS_TYPED}
        />
        <FormText
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          secureTextEntry={!passwordShown}
          onSubmitEditing={submit}
          right={
            <TextInput.Icon
              icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
              style={styles.eye}
              accessibilityLabel={passwordShown ? 'Hide the password' : 'Show the password'}
              onPress={() => setPasswordShown(!passwordShown)}
            />
          }
          {...AS_TYPED}
        />
        <Notice tone="danger" message={error} />
        <ActionButton label="Sign in" busy={busy} onPress={submit} />
      </View>
      <Text variant="bodyMedium" style={[shared.centred, shared.muted]}>
        Forgot your password? Ask your admin for a new link.
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 8, paddingTop: 32, paddingBottom: 8 },
  icon: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: RADII.dialog },
  eye: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  form: { padding: 16, gap: 16 },
});
