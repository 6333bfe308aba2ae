import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type CardTab = 'time' | 'products' | 'forms' | 'photos' | 'notes';

export type Routes = {
  SignIn: undefined;
  MyJobs: undefined;
  CallOut: undefined;
  /** `adding` is set by "Add something" on a finished card. */
  JobCard: { jobId: string; tab?: CardTab; showMissing?: boolean; adding?: boolean };
  Contact: { jobId: string };
  /** `corrects` is the id of a row to be replaced. */
  TimeEntry: { jobId: string; corrects?: string };
  ProductLine: { jobId: string; corrects?: string };
  /** With `missingKey`, what is missing is highlighted and that field is scrolled to. */
  FormFill: { jobId: string; templateId: string; missingKey?: string };
  Photo: { jobId: string; photoId: string };
  AddNote: { jobId: string };
  SignOff: { jobId: string };
  Outbox: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
