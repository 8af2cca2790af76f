import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_HEADCOUNT,
  registrationFormSchema,
  type EventDetail,
} from '@pasyal/core/contracts/events';
import {
  formatAvailability,
  getEventState,
  getRemainingCount,
} from '@pasyal/core/rules/eventState';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useGetEventQuery, useSaveRegistrationMutation } from '../../api/events';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { EventRow } from '../../components/EventCard';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { FormTextField } from '../../design-system/components/FormTextField';
import { ListRow } from '../../design-system/components/ListRow';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Stepper } from '../../design-system/components/Stepper';
import { Text } from '../../design-system/components/Text';
import { useToast } from '../../design-system/components/Toast';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../store/hooks';
import { CLOSED_REASONS, formatHeadcount } from './eventText';

function getDisabledReason(event: EventDetail, headcount: number, now: Date): string | undefined {
  const state = getEventState(event, now);
  const additionalCount = headcount - (event.registration?.headcount ?? 0);
  const exceedsCapacity = additionalCount > getRemainingCount(event);
  if (state === 'open' && exceedsCapacity)
    return `Only ${formatAvailability(event)}. Try a smaller group.`;
  // A registrant of a full event can still change the name or lower the headcount.
  if (state === 'full' && !exceedsCapacity) return undefined;
  return CLOSED_REASONS[state];
}

function RegistrationForm({
  event,
  onSaved,
}: {
  event: EventDetail;
  onSaved: () => void;
}): ReactNode {
  const user = useUser();
  const now = useNow();
  const showToast = useToast();
  const [saveRegistration, { error }] = useSaveRegistrationMutation();
  const { registration } = event;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: {
      name: registration?.name ?? user.name ?? '',
      headcount: registration?.headcount ?? 1,
    },
  });
  const { field: headcountField } = useController({ control, name: 'headcount' });
  const disabledReason = getDisabledReason(event, headcountField.value, now);

  const submitForm = handleSubmit(async values => {
    const result = await saveRegistration({ eventId: event.id, ...values });
    if (result.error) return;
    showToast(registration ? 'Registration updated' : 'You’re registered');
    onSaved();
  });

  return (
    <>
      <ScreenScrollView>
        <Card>
          <EventRow event={event} />
        </Card>
        <FormTextField
          control={control}
          name="name"
          label="Name on the ticket"
          placeholder="First and last name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Card>
          <ListRow
            title="How many are coming?"
            subtitle="Including you"
            trailing={
              <Stepper
                label="headcount"
                min={1}
                max={MAX_HEADCOUNT}
                value={headcountField.value}
                onChange={headcountField.onChange}
              />
            }
          />
        </Card>
        <Text variant="caption" color="tertiary">
          {`${formatAvailability(event)}. One ticket admits up to ${MAX_HEADCOUNT} people. You can change or cancel it until the event starts.`}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        {disabledReason === undefined && <ErrorNotice error={error} />}
        <SubmitButton
          label={
            registration ? 'Save changes' : `Register ${formatHeadcount(headcountField.value)}`
          }
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      </BottomBar>
      <DiscardChangesGuard hasChanges={formState.isDirty} isSaving={formState.isSubmitting} />
    </>
  );
}

export function EventRegistrationScreen({
  navigation,
  route,
}: ScreenProps<'EventRegistration'>): ReactNode {
  const { eventId } = route.params;
  const query = useGetEventQuery({ eventId });
  return (
    <Screen>
      <Header kind="modal" title="Your registration" />
      <QueryView query={query} skeleton={<SkeletonBlock height={84} count={3} />}>
        {event => (
          <RegistrationForm
            event={event}
            onSaved={() => navigation.popTo('EventTicket', { eventId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
