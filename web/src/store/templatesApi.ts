import type { FormTemplate, Page, TemplateInput, TemplateVersionInput } from '@jobcard/domain';
import { allPages, api, type PageArgs, type WithId } from './api';

export const {
  useTemplatesQuery,
  useAllTemplatesQuery,
  useTemplateQuery,
  useCreateTemplateMutation,
  useSaveVersionMutation,
  useArchiveTemplateMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    templates: build.query<Page<FormTemplate>, PageArgs & { archived?: true }>({
      query: (params) => ({ url: '/templates', params }),
      providesTags: ['Template'],
    }),
    allTemplates: build.query<FormTemplate[], void>({
      queryFn: (_none, _api, _options, send) => allPages<FormTemplate>('/templates', send),
      providesTags: ['Template'],
    }),
    template: build.query<FormTemplate, string>({
      query: (id) => `/templates/${encodeURIComponent(id)}`,
      // The builder starts from what it is first given, which must not be an old version.
      keepUnusedDataFor: 0,
      providesTags: ['Template'],
    }),
    createTemplate: build.mutation<FormTemplate, TemplateInput>({
      query: (body) => ({ url: '/templates', method: 'POST', body }),
      invalidatesTags: ['Template'],
    }),
    saveVersion: build.mutation<FormTemplate, WithId<TemplateVersionInput>>({
      query: ({ id, ...body }) => ({ url: `/templates/${id}`, method: 'PUT', body }),
      invalidatesTags: ['Template'],
    }),
    archiveTemplate: build.mutation<FormTemplate, { id: string; archived: boolean }>({
      query: ({ id, ...body }) => ({ url: `/templates/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Template'],
    }),
  }),
});
