import type { Community } from '@pasyal/core/contracts/communities';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useJoinCommunityMutation, useLeaveCommunityMutation } from '../../api/communities';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { Button } from '../../design-system/components/Button';
import { useToast } from '../../design-system/components/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../store/hooks';

interface JoinButtonProps {
  community: Pick<Community, 'id' | 'name'>;
  label: string;
  accessibilityLabel?: string;
}

export function JoinButton({ community, ...labels }: JoinButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const showError = useErrorToast();
  const [joinCommunity] = useJoinCommunityMutation();

  async function handlePress(): Promise<void> {
    const { error } = await joinCommunity({ communityId: community.id });
    if (error) showError(error);
    else showToast(`Welcome to ${community.name}`);
  }

  return <Button size="small" icon={Plus} disabled={isOffline} onPress={handlePress} {...labels} />;
}

function JoinedButton({ community }: { community: Community }): ReactNode {
  const [leaveCommunity] = useLeaveCommunityMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Check}
        label="Joined"
        accessibilityLabel={`Joined, leave ${community.name}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={`Leave ${community.name}?`}
        message="You’ll lose its members-only posts, and it will leave your feed. You can join again any time."
        confirmLabel="Leave community"
        cancelLabel="Stay"
        onConfirm={() => leaveCommunity({ communityId: community.id }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function MembershipButton({ community }: { community: Community }): ReactNode {
  if (community.isMember) return <JoinedButton community={community} />;
  return (
    <JoinButton community={community} label="Join" accessibilityLabel={`Join ${community.name}`} />
  );
}
