import { ticketNoSchema } from '@pasyal/core/contracts/parking';
import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { ScannerView } from '../../components/ScannerView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Button } from '../../design-system/components/Button';
import { useToast } from '../../design-system/components/Toast';
import type { ScreenProps } from '../../navigation/params';

export function ParkingScannerScreen({ navigation }: ScreenProps<'ParkingScanner'>): ReactNode {
  const showToast = useToast();

  function handleScan(code: string): void {
    const ticketNo = ticketNoSchema.safeParse(code).data;
    if (ticketNo) navigation.popTo('Parking', { ticketNo });
    else showToast('That code isn’t a parking ticket', 'error');
  }

  return (
    <Screen>
      <Header kind="modal" title="Scan your ticket" />
      <ScreenScrollView>
        <ScannerView hint="Point at the barcode on your ticket" onScan={handleScan} />
        <Button
          variant="secondary"
          label="Type the number instead"
          onPress={() => navigation.goBack()}
        />
      </ScreenScrollView>
    </Screen>
  );
}
