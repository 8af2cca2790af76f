import type { Notification } from '@pasyal/core/contracts/notifications';
import { formatDay } from '@pasyal/core/rules/manilaTime';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notifications';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../design-system/components/EmptyState';
import { IconButton } from '../../design-system/components/IconButton';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const query = useListNotificationsInfiniteQuery({});
  const [markRead] = useMarkNotificationsReadMutation();
  const showError = useErrorToast();
  const now = useNow();
  const notifications = query.currentData?.pages.flatMap(page => page.items) ?? [];

  function renderNotification(notification: Notification, index: number): ReactNode {
    const day = formatDay(notification.createdAt, now);
    const previous = notifications[index - 1];
    const isFirstOfDay = !previous || formatDay(previous.createdAt, now) !== day;
    return (
      <Column gap="sm">
        {isFirstOfDay && (
          <Text variant="label" color="secondary" role="heading">
            {day}
          </Text>
        )}
        <NotificationRow notification={notification} />
      </Column>
    );
  }

  return (
    <Screen>
      <Header
        title="Notifications"
        actions={
          <>
            {notifications.some(({ isRead }) => !isRead) && (
              <IconButton
                icon={CheckCheck}
                label="Mark all as read"
                onPress={() => markRead({}).unwrap().catch(showError)}
              />
            )}
            <IconButton
              icon={Settings}
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </>
        }
      />
      <PagedList
        query={query}
        renderItem={renderNotification}
        skeleton={
          <>
            <SkeletonBlock width={60} height={16} />
            <CardSkeleton height={92} count={5} />
          </>
        }
        emptyState={
          <EmptyState
            illustration="bell"
            tint="amber"
            title="You’re all caught up"
            message="Updates on your orders, parking and events will show up here."
            action={{
              label: 'Browse the mall',
              onPress: () => navigation.popTo('Main', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
