import { Tag } from '../../../components';

const STATE_TAGS = {
  draft: { label: 'Draft' },
  published: { label: 'Published', tone: 'success' },
  in_progress: { label: 'Live', tone: 'success', icon: 'access-point' },
  finalized: { label: 'Finished' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function EventStateTag({ state }) {
  return <Tag {...STATE_TAGS[state]} />;
}
