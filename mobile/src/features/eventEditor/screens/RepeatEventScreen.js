import { useState } from 'react';

import {
  Banner,
  Button,
  CategoryCover,
  ChipGroup,
  Field,
  Footer,
  FormScrollView,
  FormSkeleton,
  Header,
  ListGroup,
  ListRow,
  NumberTile,
  QueryView,
  Screen,
  SectionHeader,
  SegmentedControl,
  Stepper,
  Text,
  useErrorToast,
  useToast,
} from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { useNow } from '../../../utils/useNow';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useEventQuery } from '../../events/queries';
import { usePublishSeriesMutation, useRepeatEventMutation } from '../queries';
import { describeOccurrenceLimit, getOccurrenceLimit } from '../repetition';
import { getOccurrenceStarts } from '../schedule';

const INTERVAL_OPTIONS = [1, 2, 3, 4].map(value => ({ value, label: formatCount(value, 'week') }));
const DEFAULT_OCCURRENCE_COUNT = 8;

function describePublication(isDraft, shouldPublish) {
  if (shouldPublish) {
    return 'They’re published together with the first date, and your followers get one notification.';
  }
  return isDraft
    ? 'They’re added as drafts, which you can publish together.'
    : 'They’re published at once, and your followers get one notification.';
}

/** With `shouldPublish`, the draft `eventId` is published together with its new dates. */
export function RepeatEventScreen({ navigation, route }) {
  const { eventId, shouldPublish } = route.params;
  const eventQuery = useEventQuery(eventId);
  return (
    <Screen>
      <Header leading="close" title="Repeat event" />
      <QueryView query={eventQuery} skeleton={<FormSkeleton fieldCount={3} />}>
        {event => (
          <RepeatForm
            event={event}
            shouldPublish={shouldPublish}
            onRepeated={navigation.popToTop}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function RepeatForm({ event, shouldPublish, onRepeated }) {
  const { timeZone } = event.store;
  const { formatSchedule, formatTime } = useTimeFormatter(timeZone);
  const isServerReachable = useIsServerReachable();
  const showToast = useToast();
  const showError = useErrorToast();
  const repeatEvent = useRepeatEventMutation(event.id);
  const publishSeries = usePublishSeriesMutation(event.id);
  const [intervalWeeks, setIntervalWeeks] = useState(1);
  const limit = getOccurrenceLimit(event, intervalWeeks, useNow());
  const [occurrenceCount, setOccurrenceCount] = useState(
    Math.min(DEFAULT_OCCURRENCE_COUNT, limit.maxCount),
  );

  const repetition = { intervalWeeks, occurrenceCount };
  const isValid = occurrenceCount >= 1 && occurrenceCount <= limit.maxCount;
  // A failed attempt may have saved its dates as drafts, and a retry publishes those.
  const isLocked = !publishSeries.isIdle;
  const isDraft = event.state === 'draft';
  const countText = formatCount(occurrenceCount, isDraft ? 'draft' : 'event');
  const submission = shouldPublish
    ? {
        mutation: publishSeries,
        label: isValid ? `Publish ${occurrenceCount + 1} events` : 'Publish events',
        getSuccessMessage: ({ laterOccurrenceCount }) =>
          `${laterOccurrenceCount + 1} events published`,
      }
    : {
        mutation: repeatEvent,
        label: isValid ? `Add ${countText}` : 'Add events',
        getSuccessMessage: () => `${countText} added`,
      };

  function handleRepeated(response) {
    showToast(submission.getSuccessMessage(response));
    onRepeated();
  }

  return (
    <>
      <FormScrollView>
        <ListGroup>
          <ListRow
            leading={<CategoryCover category={event.game.category} size={52} />}
            title={event.title}
            subtitle={formatSchedule(event)}
          />
        </ListGroup>
        {publishSeries.isError && (
          <Banner message="Publishing was interrupted. Try again to finish with these dates." />
        )}
        {event.laterOccurrenceCount > 0 && !isLocked && (
          <Banner
            message={`This event already has ${formatCount(event.laterOccurrenceCount, 'later date')}. To extend the series, repeat its last event.`}
          />
        )}
        <Field label="Repeat every">
          <SegmentedControl
            label="Repeat every"
            options={INTERVAL_OPTIONS}
            disabled={isLocked}
            value={intervalWeeks}
            onChange={setIntervalWeeks}
          />
        </Field>
        <Stepper
          label="Number of repeats"
          min={1}
          max={limit.maxCount}
          hint={describeOccurrenceLimit(limit)}
          error={isValid ? undefined : describeOccurrenceLimit(limit)}
          disabled={isLocked}
          value={occurrenceCount}
          onChange={setOccurrenceCount}
        />
        {isValid && (
          <>
            <SectionHeader
              title="New dates"
              detail={`${formatDate(event.startsAt, 'weekdayLong', timeZone)}s at ${formatTime(event.startsAt)}`}
            />
            <ChipGroup>
              {getOccurrenceStarts(event, repetition).map(startsAt => (
                <NumberTile
                  key={startsAt}
                  label={formatDate(startsAt, 'monthShort', timeZone)}
                  value={formatDate(startsAt, 'day', timeZone)}
                />
              ))}
            </ChipGroup>
            <Text variant="bodySmall" tone="muted">
              {describePublication(isDraft, shouldPublish)} You can edit or cancel each date on its
              own.
            </Text>
          </>
        )}
      </FormScrollView>
      <Footer note={<ConnectionBanner message="Offline – reconnect to save" />}>
        <Button
          label={submission.label}
          disabled={!isValid || !isServerReachable}
          loading={submission.mutation.isPending}
          onPress={() =>
            submission.mutation.mutate(repetition, {
              onSuccess: handleRepeated,
              onError: showError,
            })
          }
        />
      </Footer>
    </>
  );
}
