import { isFinished } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { JobView } from '../types/phone';
import { toast } from '../utils/toast';

function consequence({ card, canAdd }: JobView): string {
  if (canAdd) return '. It goes to a manager for review.';
  // An edit to a card whose completion was stuck withdraws that completion.
  return isFinished(card.status) ? `. Sign off ${card.number} again.` : '';
}

/** Says what was saved and goes back. `job` is the job as it was before the save. */
export function useLeaveSaved(job: JobView): (what: string) => void {
  const navigation = useNavigation();
  return (what) => {
    toast('success', `${what}${consequence(job)}`);
    // The second tap of a double tap must not go back twice.
    if (navigation.isFocused()) navigation.goBack();
  };
}
