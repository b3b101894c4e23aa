import { createSlice } from '@reduxjs/toolkit';

import { SECOND_MS } from '../../utils/durations';
import { sessionStarted } from '../auth/sessionSlice';

// Only the first page of notifications is delivered, so older ids cannot come up again.
const MAX_DELIVERED_ID_COUNT = 200;
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    deliveredIds: [],
    /** Notifications from before the sign-in appear in the list only. Epoch milliseconds. */
    deliveryStartsAt: 0,
    hasRequestedPermission: false,
  },
  reducers: {
    notificationDelivered(state, action) {
      state.deliveredIds = [...state.deliveredIds, action.payload].slice(-MAX_DELIVERED_ID_COUNT);
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (state, action) => {
      state.deliveryStartsAt = action.payload.startedAt - CLOCK_TOLERANCE_MS;
    }),
  selectors: {
    selectHasRequestedPermission: state => state.hasRequestedPermission,
    selectNeedsDelivery: (state, notification) =>
      notification.readAt === null &&
      Date.parse(notification.createdAt) >= state.deliveryStartsAt &&
      !state.deliveredIds.includes(notification.id),
  },
});

export const { notificationDelivered, permissionRequested } = notificationsSlice.actions;
export const { selectHasRequestedPermission, selectNeedsDelivery } = notificationsSlice.selectors;
