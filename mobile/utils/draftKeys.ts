/** Where each thing that stays on the phone is kept among the drafts. */
export const DRAFT_KEYS = {
  lastStore: 'lastStore',
  picker: 'picker',
  callOut: 'callOut',
  addedNote: (jobId: string): string => `${jobId}/addedNote`,
  notes: (jobId: string): string => `${jobId}/notes`,
  contact: (jobId: string): string => `${jobId}/contact`,
  signer: (jobId: string): string => `${jobId}/signer`,
  time: (jobId: string, corrects = 'new'): string => `${jobId}/time/${corrects}`,
  product: (jobId: string, corrects = 'new'): string => `${jobId}/product/${corrects}`,
  caption: (jobId: string, photoId: string): string => `${jobId}/caption/${photoId}`,
  answer: (jobId: string, templateId: string, key: string): string => `${jobId}/answer/${templateId}/${key}`,
};
