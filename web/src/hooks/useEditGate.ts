import { useNavigate } from 'react-router';
import { useMe } from './useMe';
import { useToast } from './useToast';

/** Wraps the start of an edit, so that once the subscription has expired it leads to billing instead. */
export function useEditGate(): (begin: () => unknown) => () => void {
  const { company } = useMe();
  const navigate = useNavigate();
  const toast = useToast();
  return (begin) => () => {
    if (company.subscriptionStatus !== 'expired') return void begin();
    toast.show('Changes are blocked until the subscription is paid.', 'warning');
    void navigate('/billing');
  };
}
