import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { useAnnouncement } from '../useAnnouncement';
import { IconButton } from './IconButton';
import { useModalFocus } from './SheetProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';

const CLOSE_DURATION_MS = 220;
/** TalkBack stops at any view with a label, so the library's default labels are removed too. */
const NO_ACCESSIBILITY_ELEMENT = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
};

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      {...NO_ACCESSIBILITY_ELEMENT}
    />
  );
}

// Screen readers announce the library's own background and handle as sliders without an action.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Calls `onClose` on Android's back button, and when a link opens another screen below the sheet. */
function useCloseRequests(isOpen: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);
}

/** A bottom sheet for choices. Typing belongs on a screen, which avoids the keyboard. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The portal host renders its sheets as an array without keys.
  const key = useId();
  const sheetRef = useRef<BottomSheet>(null);
  // Stays true while the closing animation runs.
  const [isMounted, setIsMounted] = useState(false);
  const isOpenRef = useRef(isOpen);

  useEffect(() => {
    isOpenRef.current = isOpen;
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

  useCloseRequests(isOpen, onClose);
  useModalFocus(isOpen);
  useAnnouncement(isOpen ? title : undefined);

  /** Reports only a close by gesture. The library calls the handler from before its animation began. */
  function handleClosed(): void {
    if (isOpenRef.current) onClose();
  }

  if (!isMounted) return null;
  return (
    <Portal>
      <BottomSheet
        key={key}
        ref={sheetRef}
        enablePanDownToClose
        {...NO_ACCESSIBILITY_ELEMENT}
        topInset={insets.top + spacing.lg}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={handleClosed}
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
  background: { borderRadius: radius.sheet, backgroundColor: colors.card, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { paddingHorizontal: 20 },
  closing: { pointerEvents: 'none' },
  title: { flex: 1 },
}));
