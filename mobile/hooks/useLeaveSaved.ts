import { isFinished } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { JobView } from '../types/phone';
import { toast } from '../utils/toast';

/** Says what was saved and goes back. `job` is the job as it was before the save. */
export function useLeaveSaved(job: JobView): (what: string) => void {
  const navigation = useNavigation();
  return (what) => {
    // An edit to a card whose completion was stuck withdraws that completion.
    toast('success', isFinished(job.card.status) ? `${what}. Sign off ${job.card.number} again.` : what);
    // The second tap of a double tap must not go back twice.
    if (navigation.isFocused()) navigation.goBack();
  };
}
