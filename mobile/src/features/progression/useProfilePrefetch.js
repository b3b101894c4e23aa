import { useBadgesQuery, useProgressQuery } from './queries';
import { usePersonalCodeQuery } from '../registrations/queries';

/** Keeps the profile's data saved, so that it opens offline even if its tab was never visited. */
export function useProfilePrefetch() {
  useProgressQuery();
  useBadgesQuery();
  usePersonalCodeQuery();
}
