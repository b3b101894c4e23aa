import { useState } from 'react';
import { useSelector } from 'react-redux';

import { RejectedScanCard } from './RejectedScanCard';
import { Banner, Sheet } from '../../../components';
import { formatCount } from '../../../utils/numbers';
import { selectRejectedScans } from '../checkInQueueSlice';

/** Queued check-ins of any event that the server rejected. They stay until dismissed. */
export function RejectedScansBanner({ style }) {
  const scans = useSelector(selectRejectedScans);
  return scans.length > 0 ? <RejectedScans scans={scans} style={style} /> : null;
}

function RejectedScans({ scans, style }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        message={`${formatCount(scans.length, 'check-in')} didn’t go through`}
        actionLabel="Review"
        onAction={() => setIsSheetOpen(true)}
        style={style}
      />
      <Sheet
        visible={isSheetOpen}
        title="Check-ins to review"
        message="These were saved on this phone, then turned down when they synced."
        onClose={() => setIsSheetOpen(false)}
      >
        {scans.map(scan => (
          <RejectedScanCard key={scan.requestId} scan={scan} />
        ))}
      </Sheet>
    </>
  );
}
