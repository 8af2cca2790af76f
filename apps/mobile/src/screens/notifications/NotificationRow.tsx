import type { Notification } from '@pasyal/core/contracts/notifications';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMarkNotificationsReadMutation } from '../../api/notifications';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { IconTile } from '../../design-system/components/IconTile';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { TOPICS } from './topics';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const styles = useStyles();
  const openLink = useLinkTo();
  const [markRead] = useMarkNotificationsReadMutation();
  const { id, topic, title, body, link, isRead, createdAt } = notification;

  function openNotification(): void {
    if (!isRead) void markRead({ notificationId: id });
    openLink(`/${link}`);
  }

  return (
    <Card onPress={openNotification} style={!isRead && styles.unread}>
      <Row gap="md" align="flex-start">
        <IconTile icon={TOPICS[topic].icon} tone={TOPICS[topic].tone} />
        <Column fill gap="xs">
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="secondary">
            {body}
          </Text>
          <Text variant="footnote" color="tertiary">
            {formatTime(createdAt)}
          </Text>
        </Column>
        {!isRead && <Badge tone="gold" label="New" />}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({ unread: { backgroundColor: colors.selected } }));
