import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { EventActions } from './EventActions';
import { EventFields } from './EventFields';
import { RoundSettingsFields } from './RoundSettingsFields';
import { getServerNow } from '../../../api';
import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  ListGroup,
  SwitchRow,
  useErrorToast,
  useToast,
} from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { eventSchema, getNotificationMessage, getStartError } from '../eventForm';
import { useSaveEventMutation } from '../queries';
import { useScopeSelection } from '../useScopeSelection';

function getSuccessMessage({ savedEvent, wasDraft, store }) {
  if (!wasDraft) {
    return 'Changes saved';
  }
  if (savedEvent.state === 'draft') {
    return 'Draft saved';
  }
  return store.status === 'approved'
    ? 'Event published'
    : 'Published. Players will see it once your store is approved.';
}

/** Edits `event`, or creates one when it is undefined. `section: 'rounds'` opens at the rounds. */
export function EventForm({ store, event, initialValues, initialGame, hasRounds, section }) {
  const navigation = useNavigation();
  const isServerReachable = useIsServerReachable();
  const selectScope = useScopeSelection();
  const showToast = useToast();
  const showError = useErrorToast();
  const scrollRef = useRef(null);
  const shouldScrollToRoundsRef = useRef(section === 'rounds');
  const [isRepeating, setIsRepeating] = useState(false);
  const isDraft = !event || event.state === 'draft';
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    // A refetch of the event updates the fields that the organizer has not edited.
    values: initialValues,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    resolver: yupResolver(eventSchema),
    context: { registeredCount: event?.registeredCount ?? 0 },
  });
  const leaveScreen = useDiscardConfirmation(formState.isDirty);
  const save = useSaveEventMutation({ event, roundSettings: initialValues.roundSettings });

  // Pickers cannot take the focus as text inputs do, so their errors are scrolled into view.
  function revealPickerErrors(errors) {
    if (errors.gameId || errors.startsAt || errors.endsAt) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }

  function handleRoundSettingsLayout({ nativeEvent: { layout } }) {
    if (shouldScrollToRoundsRef.current) {
      shouldScrollToRoundsRef.current = false;
      scrollRef.current.scrollTo({ y: layout.y, animated: false });
    }
  }

  function handleSaved(savedEvent, { shouldPublish, shouldRepeat }) {
    showToast(getSuccessMessage({ savedEvent, wasDraft: isDraft, store }));
    leaveScreen(() =>
      shouldRepeat
        ? navigation.replace('RepeatEvent', { eventId: savedEvent.id, shouldPublish })
        : navigation.goBack(),
    );
  }

  function saveEvent(values, shouldPublish) {
    const message = getStartError({ event, values, shouldPublish, now: getServerNow() });
    if (message) {
      setError('startsAt', { message });
      revealPickerErrors({ startsAt: message });
      return;
    }
    selectScope(event, shouldPublish ? 'Publish which events?' : 'Change which events?', scope =>
      save.mutate(
        { values, scope, shouldPublish, shouldRepeat: isRepeating },
        { onSuccess: handleSaved, onError: showError },
      ),
    );
  }

  function getSubmitProps(shouldPublish) {
    const isLoading = save.isPending && save.variables.shouldPublish === shouldPublish;
    return {
      loading: isLoading,
      disabled: !isServerReachable || (save.isPending && !isLoading),
      onPress: handleSubmit(values => saveEvent(values, shouldPublish), revealPickerErrors),
    };
  }

  return (
    <>
      <FormScrollView ref={scrollRef}>
        <EventFields
          control={control}
          store={store}
          savedGame={initialGame}
          setFocus={setFocus}
          event={event}
        />
        <RoundSettingsFields
          control={control}
          hasRounds={hasRounds}
          onLayout={handleRoundSettingsLayout}
        />
        {event ? (
          <EventActions event={event} isDirty={formState.isDirty} leaveScreen={leaveScreen} />
        ) : (
          <ListGroup>
            <SwitchRow
              icon="repeat"
              title="Repeat this event"
              subtitle="Choose the dates next"
              value={isRepeating}
              onValueChange={setIsRepeating}
            />
          </ListGroup>
        )}
      </FormScrollView>
      <Footer
        note={
          isServerReachable ? (
            event && <NotificationNotice control={control} event={event} />
          ) : (
            <ConnectionBanner message="Offline – reconnect to save" />
          )
        }
      >
        <Button
          label={isDraft ? 'Save as draft' : 'Save changes'}
          variant={isDraft ? 'secondary' : 'primary'}
          {...getSubmitProps(false)}
        />
        {isDraft && (
          <Button label={isRepeating ? 'Choose dates' : 'Publish'} {...getSubmitProps(true)} />
        )}
      </Footer>
    </>
  );
}

function NotificationNotice({ control, event }) {
  const message = getNotificationMessage(event, useWatch({ control }));
  return message && <Banner tone="brand" icon="bell-ring-outline" message={message} />;
}
