import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { radius, shadows, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4_000;

const TOAST_ICONS = { success: CircleCheck, error: CircleAlert, notification: Bell };

type ToastKind = keyof typeof TOAST_ICONS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View entering={FadeInUp} style={[styles.toast, { top: insets.top + spacing.xs }]}>
          <Icon icon={TOAST_ICONS[toast.kind]} color="onInverse" />
          <Text variant="label" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
