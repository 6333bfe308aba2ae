import type {
  ExportFormat,
  ExportInput,
  ExportPreview,
  ExportRange,
  ExportReply,
  ExportSettings,
  PackageSettings,
  Page,
  SavedExport,
} from '@jobcard/domain';
import { api, type PageArgs } from '../../store/api';

export const {
  useExportPreviewQuery,
  useSavedExportsQuery,
  useCreateExportMutation,
  useExportSettingsQuery,
  useSaveExportSettingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    exportPreview: build.query<ExportPreview, ExportRange>({
      query: (params) => ({ url: '/exports/preview', params }),
      providesTags: ['Export', 'Job'],
    }),
    savedExports: build.query<Page<SavedExport>, PageArgs>({
      query: (params) => ({ url: '/exports', params }),
      providesTags: ['Export'],
    }),
    createExport: build.mutation<ExportReply, ExportInput>({
      query: (body) => ({ url: '/exports', method: 'POST', body }),
      invalidatesTags: ['Export', 'Job'],
    }),
    exportSettings: build.query<ExportSettings, void>({
      query: () => '/exports/settings',
      providesTags: ['Export'],
    }),
    saveExportSettings: build.mutation<PackageSettings, Partial<PackageSettings> & { format: ExportFormat }>({
      query: ({ format, ...body }) => ({ url: `/exports/settings/${format}`, method: 'PUT', body }),
      invalidatesTags: ['Export'],
    }),
  }),
});
