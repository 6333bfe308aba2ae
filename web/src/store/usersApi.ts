import type {
  InviteInput,
  InviteReply,
  Page,
  ResetLinkReply,
  User,
  UserListItem,
  UserPatch,
} from '@jobcard/domain';
import { allPages, api, type PageArgs, type WithId } from './api';

export const {
  useUsersQuery,
  useAllUsersQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useMakeResetLinkMutation,
  useWithdrawInvitationMutation,
  useConfirmUsersCheckedMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    users: build.query<Page<UserListItem>, PageArgs>({
      query: (params) => ({ url: '/users', params }),
      providesTags: ['User'],
    }),
    allUsers: build.query<UserListItem[], void>({
      queryFn: (_none, _api, _options, send) => allPages<UserListItem>('/users', send),
      providesTags: ['User'],
    }),
    inviteUser: build.mutation<InviteReply, InviteInput>({
      query: (body) => ({ url: '/users', method: 'POST', body }),
      invalidatesTags: ['User'],
    }),
    updateUser: build.mutation<User, WithId<UserPatch>>({
      query: ({ id, ...body }) => ({ url: `/users/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['User', 'Me'],
    }),
    withdrawInvitation: build.mutation<void, string>({
      query: (id) => ({ url: `/users/${id}`, method: 'DELETE' }),
      invalidatesTags: ['User'],
    }),
    confirmUsersChecked: build.mutation<void, void>({
      query: () => ({ url: '/users/checked', method: 'POST' }),
      invalidatesTags: ['Me'],
    }),
    makeResetLink: build.mutation<ResetLinkReply, string>({
      query: (id) => ({ url: `/users/${id}/reset-link`, method: 'POST' }),
    }),
  }),
});
