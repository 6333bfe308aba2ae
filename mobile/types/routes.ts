import type { Payloads } from '@jobcard/domain';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type CardTab = 'time' | 'products' | 'forms' | 'photos' | 'notes';

/** A row to be replaced, with its present values. */
export type Correction<Entity extends 'timeEntry' | 'jobProduct'> = Payloads[Entity] & { id: string };

export type Routes = {
  SignIn: undefined;
  MyJobs: undefined;
  JobCard: { jobId: string; tab?: CardTab; showMissing?: boolean };
  Contact: { jobId: string };
  TimeEntry: { jobId: string; corrects?: Correction<'timeEntry'> };
  ProductLine: { jobId: string; corrects?: Correction<'jobProduct'> };
  /** With `missingKey`, what is missing is highlighted and that field is scrolled to. */
  FormFill: { jobId: string; templateId: string; missingKey?: string };
  Photo: { jobId: string; photoId: string };
  SignOff: { jobId: string };
  Outbox: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
