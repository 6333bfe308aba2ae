import type { JobDetail, JobInput, JobListItem, JobPatch, JobStatus, Page } from '@jobcard/domain';
import { api, type PageArgs, type WithId } from './api';

export interface JobFilter extends PageArgs {
  status?: JobStatus | `${JobStatus},${JobStatus}`;
  q?: string;
  needsReview?: true;
  assigneeId?: string;
  scheduledFrom?: string;
  scheduledBefore?: string;
}

export const { useJobsQuery, useCreateJobMutation, useUpdateJobMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    jobs: build.query<Page<JobListItem>, JobFilter>({
      query: (params) => ({ url: '/jobs', params }),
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
  }),
});
