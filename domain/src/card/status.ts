import type { JobCard, JobStatus } from './types';

export const STATUS_LABELS: Record<JobStatus, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  invoiced: 'Invoiced',
  cancelled: 'Cancelled',
};

/** An open job can be worked on, edited, reassigned or cancelled. */
export const isOpen = (status: JobStatus): boolean => status === 'scheduled' || status === 'in_progress';

export const isFinished = (status: JobStatus): boolean => status === 'completed' || status === 'invoiced';

export const isOpenTo = (card: Pick<JobCard, 'status' | 'assigneeId'>, userId: string): boolean =>
  card.assigneeId === userId && isOpen(card.status);

/** `JC-00042` */
export const formatJobNumber = (sequence: number): string => `JC-${String(sequence).padStart(5, '0')}`;
