import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const CLOSE_DURATION_MS = 220;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** A bottom sheet for choices. Typing belongs on a screen, which avoids the keyboard. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // Stays true while the closing animation runs.
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      setIsMounted(true);
      sheetRef.current?.expand();
      return undefined;
    }
    sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
    const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  if (!isMounted) return null;
  return (
    <Portal>
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
        accessible={false}
        topInset={insets.top + spacing.lg}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView>
          <Column
            role="dialog"
            aria-modal
            aria-hidden={!isOpen}
            aria-label={title}
            onAccessibilityEscape={onClose}
            gap="md"
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
              !isOpen && styles.closing,
            ]}
          >
            <Row>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { borderRadius: radius.sheet, backgroundColor: colors.card },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: 20 },
  closing: { pointerEvents: 'none' },
  title: { flex: 1 },
}));
