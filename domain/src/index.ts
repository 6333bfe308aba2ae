export * from './card/completion';
export * from './card/forms';
export * from './card/hours';
export * from './card/status';
export * from './card/totals';
export * from './card/types';
export * from './dates';
export * from './design';
export * from './isRecord';
export * from './limits';
export * from './money';
export * from './office/replies';
export * from './records';
export * from './stock';
export * from './subscription';
export * from './sync/describe';
export * from './sync/judge';
export * from './sync/lastWrite';
export * from './sync/merge';
export * from './sync/wire';
export * from './text/contact';
export * from './text/parsed';
export * from './text/typedDates';
export * from './text/typedNumbers';
export * from './text/words';

// These build schemas as they load. Named, they load at first use, and not while the phone app starts.
export type * from './office/exports';
export {
  DEFAULT_EXPORT_SETTINGS,
  EXPORT_FORMAT_LABELS,
  EXPORT_FORMATS,
  exportFormatText,
  exportRangeSchema,
  exportSchema,
  JOBS_PER_EXPORT,
  LEFT_OUT_REASONS,
  PACKAGE_SETTINGS_SCHEMAS,
  pastelCodeProblem,
  pastelCodeSchema,
} from './office/exports';
export type * from './office/inputs';
export {
  accountCodeText,
  adjustmentSchema,
  clientPatchSchema,
  clientSchema,
  companyPatchSchema,
  inviteSchema,
  jobPatchSchema,
  jobSchema,
  loginSchema,
  parseColour,
  productPatchSchema,
  productSchema,
  purchaseSchema,
  reviewSchema,
  setPasswordSchema,
  signUpSchema,
  storeSchema,
  templateSchema,
  thresholdSchema,
  userPatchSchema,
} from './office/inputs';
export type * from './schemaParts';
export {
  calendarDateText,
  check,
  checkedNumber,
  isUuid,
  parsedText,
  timestampText,
  trimmedText,
  uuidText,
} from './schemaParts';
export { claimedJobId, readOp } from './sync/readOp';
