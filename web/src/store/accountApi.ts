import type { LoginInput, LoginReply, Me, SignUpInput } from '@jobcard/domain';
import { api } from './api';

export const {
  useMeQuery,
  useSignInMutation,
  useSignUpMutation,
  useSetPasswordMutation,
  useSignOutMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Me, void>({ query: () => '/me', providesTags: ['Me'] }),
    signIn: build.mutation<LoginReply, LoginInput>({
      query: (body) => ({ url: '/auth/login', method: 'POST', body }),
    }),
    signUp: build.mutation<LoginReply, SignUpInput>({
      query: (body) => ({ url: '/auth/signup', method: 'POST', body }),
    }),
    setPassword: build.mutation<LoginReply, { token: string; password: string }>({
      query: (body) => ({ url: '/auth/password', method: 'POST', body }),
    }),
    signOut: build.mutation<void, string>({
      query: (refreshToken) => ({
        url: '/auth/logout',
        method: 'POST',
        body: { refreshToken },
        timeout: 5_000,
      }),
    }),
  }),
});
