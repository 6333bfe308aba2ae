import type { Page, PhoneListItem } from '@jobcard/domain';
import { api, type PageArgs } from './api';

export const { usePhonesQuery, useSignOutPhoneMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    phones: build.query<Page<PhoneListItem>, PageArgs & { userId?: string; quiet?: true }>({
      query: (params) => ({ url: '/phones', params }),
      providesTags: ['User'],
    }),
    signOutPhone: build.mutation<void, string>({
      query: (id) => ({ url: `/phones/${id}`, method: 'DELETE' }),
      invalidatesTags: ['User'],
    }),
  }),
});
