import type {
  CorrectionInput,
  HistoryEntry,
  JobDetail,
  LiftRecoveredInput,
  Page,
  RecoveredJob,
  ReviewInput,
} from '@jobcard/domain';
import { api } from './api';

/** As many as one request can lift the flag from. */
const RECOVERED_AT_ONCE = 200;

/** One job's page, and its review. */
export const {
  useJobQuery,
  useLazyJobQuery,
  useEarlierHistoryInfiniteQuery,
  useCancelJobMutation,
  useReviewJobMutation,
  useCorrectJobMutation,
  useRateLabourMutation,
  useRecoveredJobsQuery,
  useLiftRecoveredMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    job: build.query<JobDetail, string>({
      query: (id) => `/jobs/${encodeURIComponent(id)}`,
      providesTags: ['Job'],
    }),
    earlierHistory: build.infiniteQuery<Page<HistoryEntry>, { id: string; after: string }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ queryArg: { id, after }, pageParam }) => ({
        url: `/jobs/${id}/history`,
        params: { after: pageParam ?? after },
      }),
    }),
    cancelJob: build.mutation<JobDetail, string>({
      query: (id) => ({ url: `/jobs/${id}/cancel`, method: 'POST' }),
      invalidatesTags: ['Job'],
    }),
    reviewJob: build.mutation<JobDetail, ReviewInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/jobs/${id}/review`, method: 'POST', body }),
      invalidatesTags: ['Job', 'Alert', 'Client'],
    }),
    rateLabour: build.mutation<JobDetail, string>({
      query: (id) => ({ url: `/jobs/${id}/labour-rate`, method: 'POST' }),
      invalidatesTags: ['Job'],
    }),
    correctJob: build.mutation<JobDetail, CorrectionInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/jobs/${id}/corrections`, method: 'POST', body }),
      invalidatesTags: ['Job', 'Alert'],
    }),
    recoveredJobs: build.query<Page<RecoveredJob>, void>({
      query: () => ({ url: '/jobs/recovered', params: { limit: RECOVERED_AT_ONCE } }),
      providesTags: ['Job'],
    }),
    liftRecovered: build.mutation<{ lifted: number }, LiftRecoveredInput>({
      query: (body) => ({ url: '/jobs/recovered', method: 'POST', body }),
      invalidatesTags: ['Job'],
    }),
  }),
});
