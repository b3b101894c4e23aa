import { number, object, ref, string } from 'yup';

import { formatFeeInput, parseFeeCents } from './fee';
import { getLatestPublishableStart, getSchedule } from './schedule';
import { DAY_MS } from '../../utils/durations';
import { formatCount, formatNumber } from '../../utils/numbers';
import { createTextSchema } from '../../utils/textSchema';
import { roundSettingsSchema } from '../rounds/roundSettings';

export const MIN_CAPACITY = 2;
export const MAX_CAPACITY = 512;
const DEFAULT_CAPACITY = 16;
const MAX_FEE = 500;
const MAX_DURATION_DAYS = 7;
const CAPACITY_MESSAGE = `Choose ${MIN_CAPACITY} to ${MAX_CAPACITY} players.`;
const NOTIFYING_FIELDS = ['startsAt', 'endsAt', 'capacity'];

/** Its validation context is `{ registeredCount }`. */
export const eventSchema = object({
  title: createTextSchema(80).required('Give the event a title.'),
  gameId: string().required('Choose a game.'),
  format: createTextSchema(80).required('Say how the event is played.'),
  startsAt: number().required(),
  endsAt: number()
    .moreThan(ref('startsAt'), 'End after the start.')
    .test(
      'max-duration',
      `An event can last ${MAX_DURATION_DAYS} days at most.`,
      (endsAt, { parent }) => endsAt - parent.startsAt <= MAX_DURATION_DAYS * DAY_MS,
    ),
  capacity: number()
    .required(CAPACITY_MESSAGE)
    .min(MIN_CAPACITY, CAPACITY_MESSAGE)
    .max(MAX_CAPACITY, CAPACITY_MESSAGE)
    .when('$registeredCount', ([count], schema) =>
      count > MIN_CAPACITY
        ? schema.min(count, `${formatCount(count, 'player')} already have a seat.`)
        : schema,
    ),
  fee: string()
    .test('amount', 'Enter an amount like 7.50.', fee => parseFeeCents(fee) !== null)
    .test('max', `The fee can be ${MAX_FEE} at most.`, fee => parseFeeCents(fee) <= MAX_FEE * 100),
  description: createTextSchema(4000),
  roundSettings: roundSettingsSchema.nullable(),
});

export function getNewEventValues(schedule) {
  return {
    title: '',
    gameId: '',
    format: '',
    ...schedule,
    capacity: DEFAULT_CAPACITY,
    fee: '',
    description: '',
    roundSettings: null,
  };
}

export function toEventValues(event, roundSettings) {
  return {
    title: event.title,
    gameId: event.gameId,
    format: event.format,
    ...getSchedule(event),
    capacity: event.capacity,
    fee: formatFeeInput(event.feeCents),
    description: event.description,
    roundSettings,
  };
}

/** @returns {import('../../api/schema').EventCreate} */
export function toEventBody(values) {
  return {
    title: values.title,
    gameId: values.gameId,
    format: values.format,
    startsAt: new Date(values.startsAt).toISOString(),
    endsAt: new Date(values.endsAt).toISOString(),
    capacity: values.capacity,
    feeCents: parseFeeCents(values.fee),
    description: values.description,
  };
}

/**
 * Returns only the edited fields, so that saving keeps a colleague's other changes and the
 * differences between the occurrences of a series.
 *
 * @returns {import('../../api/schema').EventUpdate}
 */
export function getEventChanges(event, values) {
  const savedBody = toEventBody(toEventValues(event));
  return Object.fromEntries(
    Object.entries(toEventBody(values)).filter(([name, value]) => value !== savedBody[name]),
  );
}

/** Validates a start that players will see: on publication, or when a published event moves. */
export function getStartError({ event, values, shouldPublish, now }) {
  const isMoved = event?.state === 'published' && 'startsAt' in getEventChanges(event, values);
  if (!shouldPublish && !isMoved) {
    return null;
  }
  if (values.startsAt <= now) {
    return 'Choose a start in the future.';
  }
  return values.startsAt > getLatestPublishableStart(now) ? 'Choose a start within 2 years.' : null;
}

/** Counts the players who get a notification about `event`. Guests have no account. */
export function countRecipients(event) {
  return event.registeredCount + event.waitlistCount - event.guestCount;
}

/** Says who is notified when `event` is saved with `values`. Returns null when nobody is. */
export function getNotificationMessage(event, values) {
  const changes = getEventChanges(event, values);
  if (!NOTIFYING_FIELDS.some(name => name in changes)) {
    return null;
  }
  const playerCount = countRecipients(event);
  if (event.laterRegistrationCount > 0) {
    // An upper bound, because one player can register for several occurrences.
    const maxPlayerCount = playerCount + event.laterRegistrationCount;
    const playersText =
      playerCount > 0
        ? `${formatCount(playerCount, 'player')}, or up to ${formatNumber(maxPlayerCount)}`
        : `up to ${formatCount(maxPlayerCount, 'player')}`;
    return `Saving will notify ${playersText} if you include later dates.`;
  }
  return playerCount > 0 ? `Saving will notify ${formatCount(playerCount, 'player')}.` : null;
}
