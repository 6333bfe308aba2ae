import { useSearchParams } from 'react-router';

/** A filter that is kept in the page's address, so that it survives a reload and Back. */
export function useAddressParam(name: string): [string | undefined, (value: string | undefined) => void] {
  const [params, setParams] = useSearchParams();
  function setValue(value: string | undefined): void {
    // The address, not `params`: a delayed search must keep a filter that was set while it waited.
    const next = new URLSearchParams(window.location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true, preventScrollReset: true });
  }
  return [params.get(name) || undefined, setValue];
}
