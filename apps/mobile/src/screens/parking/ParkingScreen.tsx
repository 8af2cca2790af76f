import { zodResolver } from '@hookform/resolvers/zod';
import { ticketNoSchema } from '@pasyal/core/contracts/parking';
import { formatTicketNo } from '@pasyal/core/rules/parkingText';
import { normalizeCode } from '@pasyal/core/rules/text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { EmptyState } from '../../design-system/components/EmptyState';
import { FormTextField } from '../../design-system/components/FormTextField';
import { IconButton } from '../../design-system/components/IconButton';
import { Column, Row } from '../../design-system/components/Stack';
import { radius, sizes, spacing } from '../../design-system/tokens/layout';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { ParkingIntro } from './ParkingIntro';
import { TicketLookup } from './TicketLookup';

const formSchema = z.object({ ticketNo: ticketNoSchema });

/** `route.params.ticketNo` is the ticket to look up. The form, the scanner and a receipt all set it. */
function TicketForm({ navigation, route: { params } }: ScreenProps<'Parking'>): ReactNode {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ticketNo: '' },
  });
  const typedTicketNo = normalizeCode(useWatch({ control, name: 'ticketNo' }));
  const ticketNo = ticketNoSchema.safeParse(params?.ticketNo).data;

  useEffect(() => {
    if (params?.ticketNo) reset({ ticketNo: formatTicketNo(params.ticketNo) });
  }, [params, reset]);

  const submitForm = handleSubmit(values => {
    Keyboard.dismiss();
    navigation.setParams(values);
  });

  return (
    <>
      <Row align="flex-start" style={styles.fieldRow}>
        <Column fill>
          <FormTextField
            control={control}
            name="ticketNo"
            label="Ticket number"
            placeholder="Ticket number"
            isLabelHidden
            icon={Ticket}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            onSubmitEditing={() => submitForm()}
          />
        </Column>
        <Button
          variant="secondary"
          size="small"
          icon={ScanLine}
          label="Scan"
          onPress={() => navigation.navigate('ParkingScanner')}
          style={styles.scanButton}
        />
      </Row>
      {ticketNo === typedTicketNo ? (
        <TicketLookup key={ticketNo} ticketNo={ticketNo} />
      ) : (
        <>
          <ParkingIntro />
          <BottomBar>
            <SubmitButton label="Check fee" onPress={submitForm} />
          </BottomBar>
        </>
      )}
    </>
  );
}

export function ParkingScreen({ navigation, route }: ScreenProps<'Parking'>): ReactNode {
  const mall = useMall();
  return (
    <Screen>
      <Header
        title="Pay parking"
        subtitle={mall.name}
        actions={
          <IconButton
            icon={ReceiptText}
            label="Parking receipts"
            onPress={() => navigation.navigate('ParkingReceipts')}
          />
        }
      />
      {mall.parkingEnabled ? (
        <TicketForm navigation={navigation} route={route} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration="car"
            tint="amber"
            title="No parking payments here"
            message={`${mall.name} doesn’t take parking payments in the app. Parked at another mall?`}
            action={{ label: 'Switch mall', onPress: () => navigation.navigate('MallPicker') }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  scanButton: { minHeight: sizes.field, borderRadius: radius.field },
});
