import { createContext, useContext, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { createBufferedEmitter } from '../services/createEmitter';

const EVENT_LINK_PATTERN = /^turnout:\/\/events\/([0-9a-f-]{36})\/?(?:[?#].*)?$/;

const EventLinkContext = createContext(null);

/** Returns the id in a `turnout://events/ID` link, or `null` for any other `url`. */
export function parseEventLink(url) {
  return url?.toLowerCase().match(EVENT_LINK_PATTERN)?.[1] ?? null;
}

/** Receives event links. A link waits for a subscriber, so it survives a sign-in. */
export function EventLinkProvider({ children }) {
  const [eventLinks] = useState(createBufferedEmitter);

  useEffect(() => {
    function handleUrl(url) {
      const eventId = parseEventLink(url);
      if (eventId) {
        eventLinks.emit({ eventId });
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [eventLinks]);

  return <EventLinkContext value={eventLinks}>{children}</EventLinkContext>;
}

export function useEventLinks() {
  return useContext(EventLinkContext);
}
