const MAX_LOW_SEAT_COUNT = 5;

/** `isLow` marks the last few seats of an event that is at least half full. */
export function getSeatAvailability({ capacity, registeredCount }) {
  const seatsLeft = capacity - registeredCount;
  return {
    seatsLeft,
    isFull: seatsLeft === 0,
    isLow: seatsLeft > 0 && seatsLeft <= Math.min(MAX_LOW_SEAT_COUNT, capacity / 2),
  };
}
