import { buildPage } from './fixtures';
import { summarizeStores } from '../src/features/search/savedEvents';

/** Routes that answer every search with `events`, or with those of the requested store. */
export function buildSearchRoutes(events) {
  return {
    'GET /events': ({ query }) =>
      buildPage(events.filter(event => !query.storeId || event.storeId === query.storeId)),
    'GET /map/stores': buildPage(summarizeStores(events)),
    'GET /location': { position: null },
  };
}
