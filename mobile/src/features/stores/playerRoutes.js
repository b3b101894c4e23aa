import { FollowedStoresScreen } from './screens/FollowedStoresScreen';
import { StoreDetailScreen } from './screens/StoreDetailScreen';

export const storePlayerRoutes = [
  { name: 'StoreDetail', component: StoreDetailScreen },
  { name: 'FollowedStores', component: FollowedStoresScreen },
];
