import { NOTIFICATION_TOPICS, type NotificationTopic } from '@pasyal/core/contracts/enums';
import { useState, type ReactNode } from 'react';
import {
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferencesMutation,
} from '../../api/notifications';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { SwitchRow } from '../../design-system/components/SwitchRow';
import { Text } from '../../design-system/components/Text';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../store/hooks';
import { TOPICS } from './topics';

export function NotificationSettingsScreen(): ReactNode {
  const query = useGetNotificationPreferencesQuery({});
  const [setPreferences] = useSetNotificationPreferencesMutation();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [editedTopics, setEditedTopics] = useState<NotificationTopic[]>();
  const mutedTopics = editedTopics ?? query.currentData?.mutedTopics ?? [];

  async function setTopicEnabled(topic: NotificationTopic, isEnabled: boolean): Promise<void> {
    const nextTopics = isEnabled
      ? mutedTopics.filter(muted => muted !== topic)
      : [...mutedTopics, topic];
    setEditedTopics(nextTopics);
    const { error } = await setPreferences({ mutedTopics: nextTopics });
    if (error) {
      setEditedTopics(undefined);
      showError(error);
    }
  }

  return (
    <Screen>
      <Header title="Notification settings" />
      <QueryView query={query} skeleton={<CardSkeleton height={242} rowCount={4} />}>
        {() => (
          <ScreenScrollView>
            <Card>
              {NOTIFICATION_TOPICS.map(topic => (
                <SwitchRow
                  key={topic}
                  icon={TOPICS[topic].icon}
                  title={TOPICS[topic].label}
                  subtitle={TOPICS[topic].description}
                  isOn={!mutedTopics.includes(topic)}
                  disabled={isOffline}
                  onChange={isOn => setTopicEnabled(topic, isOn)}
                />
              ))}
            </Card>
            <Text variant="caption" color="tertiary" align="center">
              {isOffline
                ? 'You’re offline. Reconnect to change these.'
                : 'Alerts pop up while Pasyal is open. The rest wait for you in Notifications.'}
            </Text>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
