import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { getInitials } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandPanel } from '../../design-system/components/BrandPanel';
import { Icon } from '../../design-system/components/Icon';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { palette } from '../../design-system/tokens/colors';
import { radius } from '../../design-system/tokens/layout';
import { useUser } from '../../store/hooks';

export function IdentityCard(): ReactNode {
  const navigation = useNavigation();
  const { name, authId } = useUser();
  return (
    <Touchable
      aria-label={`Edit profile: ${name ?? formatMobileNumber(authId)}`}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <BrandPanel>
        <Row gap="md">
          <Column align="center" justify="center" style={styles.avatar}>
            {name ? (
              <Text variant="title" color="white" allowFontScaling={false}>
                {getInitials(name)}
              </Text>
            ) : (
              <Icon icon={UserRound} color="white" size={28} />
            )}
          </Column>
          <Column fill>
            <Text variant="heading" color="white" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {name ?? 'Add your name'}
            </Text>
            <Text
              variant="small"
              color="whiteMuted"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={1.5}
            >
              {formatMobileNumber(authId)}
            </Text>
          </Column>
          <Column style={styles.editIcon}>
            <Icon icon={Pencil} color="white" size={16} />
          </Column>
        </Row>
      </BrandPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 68,
    height: 68,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.gold,
    backgroundColor: palette.whiteOverlay,
  },
  editIcon: { padding: 10, borderRadius: radius.pill, backgroundColor: palette.whiteOverlay },
});
