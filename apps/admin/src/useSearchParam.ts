import { useSearchParams } from 'react-router-dom';

/** Keeps a page's setting in the URL, so that it survives a reload. Setting null removes it. */
export function useSearchParam(name: string): [string | undefined, (value: string | null) => void] {
  const [params, setParams] = useSearchParams();

  function setValue(value: string | null): void {
    // `params` lags behind the URL until the router's transition has rendered.
    const nextParams = new URLSearchParams(window.location.hash.split('?')[1]);
    if (value === null) nextParams.delete(name);
    else nextParams.set(name, value);
    setParams(nextParams, { replace: true });
  }

  return [params.get(name) ?? undefined, setValue];
}
