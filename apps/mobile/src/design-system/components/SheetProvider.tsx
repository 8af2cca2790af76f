import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Column } from './Stack';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the content behind a sheet from screen readers while `isOpen`. */
export function useModalFocus(isOpen: boolean): void {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen || !setOpenCount) return undefined;
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [isOpen, setOpenCount]);
}

/** Renders each Sheet above `children`. A View's `aria-modal` has no effect on iOS or Android. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <PortalProvider>
        <Column fill collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </Column>
      </PortalProvider>
    </SetOpenCountContext>
  );
}
