export * from './imports';
export * from './replies';
export type * from './exports';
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
} from './exports';
export type * from './inputs';
export {
  accountCodeText,
  adjustmentSchema,
  clientPatchSchema,
  clientSchema,
  companyPatchSchema,
  parseColour,
  productPatchSchema,
  productSchema,
  purchaseSchema,
  storeSchema,
  templateSchema,
  templateVersionSchema,
  thresholdSchema,
  transferSchema,
} from './inputs';
