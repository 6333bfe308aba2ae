/** Every stated limit. The phone keeps them at capture and the server refuses past them. */
export const LIMITS = {
  opsPerBatch: 2_000,
  batchBytes: 5 * 1024 * 1024,
  opIdLength: 64,
  fileBytes: 10 * 1024 * 1024,
  photosPerJobOnPhone: 20,
  /** Higher than the phone's limit, since two offline phones cannot count each other's. */
  filesPerJob: 60,
  /** Keeps a card well under the 2 MB that Android can read back from one storage key. */
  rowsPerJob: 5_000,
  notesLength: 20_000,
  descriptionLength: 4_000,
  answerLength: 2_000,
  captionLength: 500,
  addressLength: 500,
  nameLength: 200,
  fieldsPerForm: 200,
  optionsPerField: 50,
  formsPerJob: 20,
  /** With the price limit, keeps any one line's amount a safe integer. */
  quantity: 1_000_000,
  priceCents: 1_000_000_000,
  photoLongEdge: 1_600,
  photoJpegQuality: 0.7,
} as const;
