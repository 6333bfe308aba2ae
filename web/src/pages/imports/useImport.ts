import { useRef, useState } from 'react';
import { LIMITS, type ImportAnswers, type ImportList, type ImportReport } from '@jobcard/domain';
import { useImportMutation } from '../../store/importsApi';
import { problemOf } from '../../store/requestError';

interface State {
  file?: File;
  answers: ImportAnswers;
  report?: ImportReport;
  /** `ready` is when the report is the preview of this file with these answers. */
  step: 'choosing' | 'previewing' | 'ready' | 'importing';
  error?: unknown;
}

export interface Import extends State {
  choose: (file: File) => Promise<void>;
  answer: (answers: ImportAnswers) => Promise<void>;
  /** Gives what was imported, or nothing after a failure. */
  confirm: () => Promise<ImportReport | undefined>;
}

export const MOST_FILE_SIZE = `${LIMITS.fileBytes / 2 ** 20} MB`;

export function useImport(list: ImportList): Import {
  const [send] = useImportMutation();
  const [state, setState] = useState<State>({ answers: {}, step: 'choosing' });
  const previews = useRef(0);

  async function preview(asked: Omit<State, 'step'>): Promise<void> {
    if (!asked.file) return;
    const number = ++previews.current;
    setState({ ...asked, step: 'previewing' });
    const { data: report, error } = await send({ list, file: asked.file, ...asked.answers, dryRun: true });
    if (number !== previews.current) return;
    setState(report ? { ...asked, report, step: 'ready' } : { ...asked, error, step: 'choosing' });
  }

  return {
    ...state,
    async choose(chosen) {
      if (chosen.size > LIMITS.fileBytes) {
        const message = `That file is over ${MOST_FILE_SIZE}. Split it, and import each part.`;
        return setState({ answers: {}, step: 'choosing', error: { message } });
      }
      // A copy, since a browser will not send a file that has been saved again since it was chosen.
      await preview({ file: new File([await chosen.arrayBuffer()], chosen.name), answers: {} });
    },
    answer: (answers) => preview({ ...state, answers: { ...state.answers, ...answers }, error: undefined }),
    async confirm() {
      const { file, answers, report } = state;
      if (!file) return undefined;
      setState({ ...state, step: 'importing', error: undefined });
      const { data, error } = await send({ list, file, ...answers, fingerprint: report?.fingerprint });
      if (problemOf(error).status === 409) await preview({ ...state, error });
      else setState({ ...state, error });
      return data;
    },
  };
}
