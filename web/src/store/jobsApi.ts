import type {
  CorrectionInput,
  JobDetail,
  JobInput,
  JobListItem,
  JobPatch,
  JobStatus,
  Page,
  ReviewInput,
} from '@jobcard/domain';
import { api, type PageArgs, type WithId } from './api';

export interface JobFilter extends PageArgs {
  status?: JobStatus | `${JobStatus},${JobStatus}`;
  q?: string;
  needsReview?: true;
  assigneeId?: string;
  scheduledFrom?: string;
  scheduledBefore?: string;
}

export const {
  useJobsQuery,
  useJobQuery,
  useCreateJobMutation,
  useUpdateJobMutation,
  useCancelJobMutation,
  useReviewJobMutation,
  useCorrectJobMutation,
  useRateLabourMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    jobs: build.query<Page<JobListItem>, JobFilter>({
      query: (params) => ({ url: '/jobs', params }),
      providesTags: ['Job'],
    }),
    job: build.query<JobDetail, string>({
      query: (id) => `/jobs/${encodeURIComponent(id)}`,
      providesTags: ['Job'],
    }),
    createJob: build.mutation<JobDetail, JobInput>({
      query: (body) => ({ url: '/jobs', method: 'POST', body }),
      invalidatesTags: ['Job'],
    }),
    updateJob: build.mutation<JobDetail, WithId<JobPatch>>({
      query: ({ id, ...body }) => ({ url: `/jobs/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Job'],
    }),
    cancelJob: build.mutation<JobDetail, string>({
      query: (id) => ({ url: `/jobs/${id}/cancel`, method: 'POST' }),
      invalidatesTags: ['Job'],
    }),
    reviewJob: build.mutation<JobDetail, ReviewInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/jobs/${id}/review`, method: 'POST', body }),
      invalidatesTags: ['Job', 'Alert'],
    }),
    rateLabour: build.mutation<JobDetail, string>({
      query: (id) => ({ url: `/jobs/${id}/labour-rate`, method: 'POST' }),
      invalidatesTags: ['Job'],
    }),
    correctJob: build.mutation<JobDetail, CorrectionInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/jobs/${id}/corrections`, method: 'POST', body }),
      invalidatesTags: ['Job', 'Alert'],
    }),
  }),
});
