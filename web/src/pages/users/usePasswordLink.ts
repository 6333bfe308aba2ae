import type { User } from '@jobcard/domain';
import { useMakeResetLinkMutation } from '../../store/usersApi';

export interface PasswordLink {
  user: User;
  token: string;
}

/** Makes a user's link, in place of their last one. The second value is true meanwhile. */
export function usePasswordLink(): [(user: User) => Promise<PasswordLink>, boolean] {
  const [make, { isLoading }] = useMakeResetLinkMutation();
  return [async (user) => ({ user, token: (await make(user.id).unwrap()).resetToken }), isLoading];
}
