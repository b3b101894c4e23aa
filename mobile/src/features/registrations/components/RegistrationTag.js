import { Tag } from '../../../components';

export function getStatusAppearance({ status, waitlistPosition }) {
  return {
    registered: { label: 'Registered', icon: 'check-circle', tone: 'success' },
    checked_in: { label: 'Checked in', icon: 'check-decagram', tone: 'success' },
    waitlisted: { label: `Waitlisted #${waitlistPosition}`, icon: 'timer-sand', tone: 'warning' },
  }[status];
}

export function RegistrationTag({ registration }) {
  return <Tag {...getStatusAppearance(registration)} />;
}
