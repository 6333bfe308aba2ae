import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectJob } from '../store/jobsSlice';
import type { JobView } from '../types/phone';
import type { Navigation } from '../types/routes';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { Skeleton } from './Skeleton';

interface Props {
  jobId: string;
  /** Waits for the products and forms, which are read after the jobs. */
  needsCatalogue?: boolean;
  children(job: JobView): ReactElement;
}

/** A job's screen, which a sync may leave without its job. */
export function WithJob({ jobId, needsCatalogue, children }: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const job = useAppSelector((state) => selectJob(state, jobId));
  const loading = useAppSelector((state) => Boolean(needsCatalogue) && !state.catalogue.loaded);
  if (job && !loading) return children(job);
  return (
    <Page footer={!job && <ActionButton label="Back to my jobs" onPress={() => navigation.popToTop()} />}>
      {job ? (
        <Skeleton />
      ) : (
        <EmptyState
          roomy
          icon="clipboard-off-outline"
          title="This job is no longer yours"
          advice="The office has cancelled it or given it to someone else."
        />
      )}
    </Page>
  );
}
