import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Button } from '../../design-system/components/Button';
import { Notice } from '../../design-system/components/Notice';
import { useAnnouncement } from '../../design-system/useAnnouncement';

interface CounterSuccessProps {
  title: string;
  message: string;
  onScanNext: () => void;
}

/** Ends a pickup or a coupon redemption in its sheet. */
export function CounterSuccess({ title, message, onScanNext }: CounterSuccessProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <Notice tone="success" icon={CircleCheck} title={title} message={message} />
      <Button variant="secondary" icon={ScanLine} label="Scan the next code" onPress={onScanNext} />
    </>
  );
}
