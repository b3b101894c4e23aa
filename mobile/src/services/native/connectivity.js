import NetInfo from '@react-native-community/netinfo';

// The app tests its own server; the library's check would call a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('../ServicesContext').ConnectivityService} */
export const connectivity = {
  // `isConnected` is null while unknown, and a request is then worth trying.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
