import type { ImportAnswers, ImportList, ImportReport } from '@jobcard/domain';
import { api } from './api';

export interface ImportArgs extends ImportAnswers {
  list: ImportList;
  file: File;
  dryRun?: true;
  fingerprint?: string;
}

export const { useImportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    import: build.mutation<ImportReport, ImportArgs>({
      query({ list, file, matches, ...params }) {
        const body = new FormData();
        if (matches) body.append('matches', JSON.stringify(matches));
        body.append('file', file);
        return { url: `/imports/${list}`, method: 'POST', params, body };
      },
      invalidatesTags: (_report, _error, { dryRun }) => (dryRun ? [] : ['Client', 'Product', 'Alert', 'Job']),
    }),
  }),
});
