export * from './editedAfterSigning';
export * from './replies';
export type * from './inputs';
export { jobPatchSchema, jobSchema, liftRecoveredSchema, reviewSchema } from './inputs';
