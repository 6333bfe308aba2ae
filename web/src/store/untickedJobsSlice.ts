import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of jobs unticked in an export's preview. They stay so over a change of format, or a look at the job. */
export const untickedJobsSlice = createSlice({
  name: 'untickedJobs',
  initialState: [] as string[],
  reducers: {
    tickToggled: (ids, { payload: id }: PayloadAction<string>) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
  },
});

export const { tickToggled } = untickedJobsSlice.actions;
