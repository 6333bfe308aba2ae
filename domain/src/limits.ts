/** Every stated limit. The phone keeps them at capture and the server refuses past them. */
export const LIMITS = {
  opsPerBatch: 2_000,
  batchBytes: 5 * 1024 * 1024,
  opIdLength: 64,
  fileBytes: 10 * 1024 * 1024,
  photosPerJobOnPhone: 20,
  /** Higher than the phone's limit, since two offline phones cannot count each other's. */
  filesPerJob: 60,
  rowsPerJob: 5_000,
  /** These two keep a card under the 2 MB that Android can read back from one storage key. */
  cardBytes: 1_250_000,
  finishedCardBytes: 1_900_000,
  /** More than one phone can have waiting for one job. */
  heldOpsPerJob: 2_000,
  heldBytesPerJob: 1_000_000,
  flagsOfAKind: 10,
  /** Past these the phone asks, and the server flags. */
  longEntryHours: 12,
  longTimerHours: 10,
  clockToleranceMinutes: 15,
  notesLength: 20_000,
  descriptionLength: 4_000,
  answerLength: 2_000,
  captionLength: 500,
  addressLength: 500,
  nameLength: 200,
  skuLength: 64,
  unitLength: 20,
  fieldKeyLength: 64,
  fieldsPerForm: 200,
  optionsPerField: 50,
  formsPerJob: 20,
  /** Higher, since a form keeps its answers when the office takes it off the job. */
  answeredFormsPerJob: 40,
  /** With the price limit, keeps any one line's amount a safe integer. */
  quantity: 1_000_000,
  priceCents: 1_000_000_000,
  photoLongEdge: 1_600,
  photoJpegQuality: 0.7,
} as const;
