import { parseEventLink } from './eventLinks';

const EVENT_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c';

test.each([
  [`turnout://events/${EVENT_ID}`, EVENT_ID],
  [`turnout://events/${EVENT_ID.toUpperCase()}/?source=mail`, EVENT_ID],
  [`turnout://events/${EVENT_ID}/../../me`, null],
  ['turnout://events/', null],
  [`https://example.com/events/${EVENT_ID}`, null],
  [null, null],
])('parses %s', (url, expected) => {
  expect(parseEventLink(url)).toBe(expected);
});
