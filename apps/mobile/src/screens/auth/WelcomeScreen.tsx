import type { SignInMethod } from '@pasyal/core/contracts/auth';
import { DELETION_GRACE_DAYS } from '@pasyal/core/contracts/privacy';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useListSignInMethodsQuery } from '../../api/auth';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Notice } from '../../design-system/components/Notice';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { spacing } from '../../design-system/tokens/layout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation/params';
import { useAppSelector } from '../../store/hooks';
import { RecipientForm } from './RecipientForm';
import { WelcomeHero } from './WelcomeHero';

const METHOD_OPTIONS = [
  { value: 'phone', label: 'Mobile', icon: Smartphone },
  { value: 'email', label: 'Email', icon: Mail },
] as const;

function Introduction(): ReactNode {
  const signOutReason = useAppSelector(state => state.session.signOutReason);
  if (signOutReason === 'tokenExpired') {
    return (
      <Notice
        tone="info"
        title="You’ve been signed out"
        message="Sign in again to pick up where you left off."
      />
    );
  }
  if (signOutReason === 'accountDeleted') {
    return (
      <Notice
        tone="info"
        title="Your account will be deleted"
        message={`Changed your mind? Sign in within ${DELETION_GRACE_DAYS} days to keep it.`}
      />
    );
  }
  return (
    <Text color="secondary">
      Order from many stores, pay one delivery fee, and skip the line at parking.
    </Text>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { data: methods } = useListSignInMethodsQuery({});
  const isKeyboardVisible = useIsKeyboardVisible();
  const [chosenMethod, setChosenMethod] = useState<SignInMethod>('phone');
  const onlyMethod = methods?.length === 1 ? methods[0] : undefined;

  return (
    <Screen cover="dark">
      <ScreenScrollView bounces={false}>
        <WelcomeHero isCompact={isKeyboardVisible} />
        <Column gap="lg" style={styles.form}>
          {!isKeyboardVisible && <Introduction />}
          {!onlyMethod && (
            <SegmentedControl
              options={METHOD_OPTIONS}
              value={chosenMethod}
              onChange={setChosenMethod}
            />
          )}
          <RecipientForm method={onlyMethod ?? chosenMethod} />
          <Column>
            <Text variant="footnote" color="tertiary" align="center">
              By continuing you agree to our
            </Text>
            <Row wrap justify="center" style={styles.legalLinks}>
              <LinkButton
                label="Terms"
                onPress={() => navigation.navigate('Legal', { document: 'terms' })}
              />
              <Text variant="footnote" color="tertiary">
                and
              </Text>
              <LinkButton
                label="Privacy Notice"
                onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
              />
            </Row>
          </Column>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  legalLinks: { marginTop: -spacing.sm, marginBottom: -spacing.lg },
});
