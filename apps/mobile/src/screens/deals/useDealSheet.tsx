import type { Deal } from '@pasyal/core/contracts/promotions';
import { useState, type ReactNode } from 'react';
import { DealSheet } from '../../components/DealSheet';

/** One sheet for a whole screen, so that it stays open when a claim or a redemption removes its card. */
export function useDealSheet(): { openDealSheet: (deal: Deal) => void; dealSheet: ReactNode } {
  const [state, setState] = useState<{ deal: Deal; isOpen: boolean }>();
  return {
    openDealSheet: deal => setState({ deal, isOpen: true }),
    dealSheet: state && (
      <DealSheet {...state} onClose={() => setState({ ...state, isOpen: false })} />
    ),
  };
}
