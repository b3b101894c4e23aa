import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** @type {import('../ServicesContext').StorageService} */
export const storage = createAsyncStorage('turnout');
