import type { StaffStore } from '@pasyal/core/contracts/inventory';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetStorePausedMutation } from '../../api/inventory';
import { Notice } from '../../design-system/components/Notice';
import { Text } from '../../design-system/components/Text';
import { spacing } from '../../design-system/tokens/layout';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/hooks';
import { describeStoreState } from './describeStoreState';

/** Says why the queue is not receiving orders, if it is not. */
export function QueueNotice({ store }: { store: StaffStore }): ReactNode {
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const [setStorePaused] = useSetStorePausedMutation();
  const { label, tone, reason } = describeStoreState(store, useNow());
  const resumeAction = {
    label: 'Resume orders',
    onPress: () => setStorePaused({ paused: false }).unwrap().catch(showError),
  };

  if (isOffline) {
    return (
      <Text variant="caption" color="secondary" align="center" style={styles.notice}>
        Reconnect to receive and update orders.
      </Text>
    );
  }
  if (reason === undefined) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone={tone}
        title={label}
        message={reason}
        action={store.paused ? resumeAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
