import type { Client, ClientInput, Page } from '@jobcard/domain';
import { api, type PageArgs, type WithId } from './api';

export const {
  useClientsQuery,
  useLazyClientsQuery,
  useCreateClientMutation,
  useUpdateClientMutation,
  useDeleteClientMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    clients: build.query<Page<Client>, PageArgs & { q?: string; accountCode?: string }>({
      query: (params) => ({ url: '/clients', params }),
      providesTags: ['Client'],
    }),
    createClient: build.mutation<Client, ClientInput>({
      query: (body) => ({ url: '/clients', method: 'POST', body }),
      invalidatesTags: ['Client'],
    }),
    updateClient: build.mutation<Client, WithId<ClientInput>>({
      query: ({ id, ...body }) => ({ url: `/clients/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Client', 'Job', 'Export'],
    }),
    deleteClient: build.mutation<void, string>({
      query: (id) => ({ url: `/clients/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Client'],
    }),
  }),
});
