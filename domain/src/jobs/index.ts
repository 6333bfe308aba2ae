export * from './replies';
export type * from './inputs';
export { jobPatchSchema, jobSchema, reviewSchema } from './inputs';
