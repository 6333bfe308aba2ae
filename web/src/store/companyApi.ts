import type { Company, CompanyPatch, Plan, Subscription, Timestamp } from '@jobcard/domain';
import { api } from './api';

export interface Purchase {
  id: string;
  plan: Plan;
  at: Timestamp;
  paidUntil: Timestamp;
}

export interface Billing {
  subscription: Subscription;
  purchases: Purchase[];
}

export const {
  useUpdateCompanyMutation,
  useUploadLogoMutation,
  useRemoveLogoMutation,
  useBillingQuery,
  usePurchaseMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    updateCompany: build.mutation<Company, CompanyPatch>({
      query: (body) => ({ url: '/company', method: 'PATCH', body }),
      invalidatesTags: ['Me'],
    }),
    uploadLogo: build.mutation<Company, File>({
      query(file) {
        const body = new FormData();
        body.append('file', file);
        return { url: '/company/logo', method: 'PUT', body };
      },
      invalidatesTags: ['Me'],
    }),
    removeLogo: build.mutation<Company, void>({
      query: () => ({ url: '/company/logo', method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
    billing: build.query<Billing, void>({ query: () => '/billing', providesTags: ['Billing'] }),
    purchase: build.mutation<Billing, { id: string; plan: Plan }>({
      query: (body) => ({ url: '/billing/purchase', method: 'POST', body }),
      invalidatesTags: ['Billing', 'Me'],
    }),
  }),
});
