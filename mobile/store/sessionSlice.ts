import type { Company, LoginInput, SubscriptionStatus } from '@jobcard/domain';
import type { AppThunk, RootState } from '.';
import type { Account } from '../types/phone';
import { mirrorOf } from './mirror';

export const sessionReducer = mirrorOf('session');

/** Who is signed in, or last was. */
export function selectAccount({ session }: RootState): Account | null {
  if (session.phase === 'signed_in') return session.account;
  return session.phase === 'signed_out' ? session.last : null;
}

export const selectCompany = (state: RootState): Company | undefined => selectAccount(state)?.company;

export const signIn =
  (input: LoginInput & { serverUrl: string }): AppThunk =>
  (_dispatch, _getState, phone) =>
    phone.signIn(input);

export const signOut = (): AppThunk => (_dispatch, _getState, phone) => phone.signOut();

export const readSubscription = (): AppThunk<Promise<SubscriptionStatus>> => (_dispatch, _getState, phone) =>
  phone.billing.getStatus();
