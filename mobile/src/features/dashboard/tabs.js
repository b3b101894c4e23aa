const ACTIVE_STATES = ['published', 'in_progress'];

/** Each tab's `params` are a `DashboardQuery`; `empty` is the content of its empty state. */
export const DASHBOARD_TABS = {
  published: {
    label: 'Published',
    params: { state: ACTIVE_STATES, isOverdue: false },
    empty: {
      icon: 'calendar-plus',
      title: 'Plan your next event',
      message: 'Publish a tournament and players nearby can find it and save a seat.',
    },
  },
  overdue: {
    label: 'Needs results',
    params: { state: ACTIVE_STATES, isOverdue: true },
    empty: { icon: 'check-all', title: 'All caught up', message: 'Every past event is closed.' },
  },
  drafts: {
    label: 'Drafts',
    params: { state: ['draft'] },
    empty: {
      icon: 'pencil-outline',
      title: 'No drafts',
      message: 'A draft stays private until you publish it.',
    },
  },
  finished: {
    label: 'Finished',
    params: { state: ['finalized'] },
    empty: {
      icon: 'trophy-outline',
      title: 'No finished events yet',
      message: 'An event moves here when you finalize its results.',
    },
  },
  cancelled: {
    label: 'Cancelled',
    params: { state: ['cancelled'] },
    empty: {
      icon: 'calendar-check-outline',
      title: 'Nothing cancelled',
      message: 'Events that you cancel are kept here.',
    },
  },
};

/**
 * "Needs results" is listed only while it has events or is selected.
 *
 * @param {import('../../api/schema').EventCounts} [counts]
 */
export function getTabOptions(counts, selectedTab) {
  const tabCounts = counts && {
    published: counts.published + counts.inProgress - counts.overdue,
    overdue: counts.overdue,
    drafts: counts.draft,
  };
  return Object.entries(DASHBOARD_TABS)
    .map(([value, { label }]) => ({ value, label, count: tabCounts?.[value] }))
    .filter(({ value, count }) => value !== 'overdue' || count > 0 || value === selectedTab);
}
