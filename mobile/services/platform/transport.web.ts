/** Unlike `fetch`, it reports an upload's progress. */
export const transport = 'xhr';
