export * from './accounts';
export * from './card/completion';
export * from './card/differences';
export * from './card/flags';
export * from './card/forms';
export * from './card/hours';
export * from './card/names';
export * from './card/proof';
export * from './card/size';
export * from './card/status';
export * from './card/stored';
export * from './card/summary';
export * from './card/totals';
export * from './card/types';
export * from './changes';
export * from './dates';
export * from './design';
export * from './isRecord';
export * from './jobs';
export * from './limits';
export * from './money';
export * from './office';
export * from './records';
export * from './stock';
export * from './subscription';
export * from './sync/lean';
export * from './sync/wire';
export * from './text/contact';
export * from './text/parsed';
export * from './text/typedDates';
export * from './text/typedNumbers';
export * from './text/words';
export * from './uploads';

// Schemas are exported by name, here and in each folder, so that the phone builds them at first use, not at start.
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
export { isCompletion, jobIdOf, ROW_ENTITIES } from './changes';
export type {
  Change,
  Entity,
  JobPayload,
  OutboxOp,
  Payloads,
  RowEntity,
  SignedFor,
  Upsert,
  Void,
} from './changes';
