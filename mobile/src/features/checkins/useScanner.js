import { useEffect, useRef, useState } from 'react';

import { createRepeatFilter } from './createRepeatFilter';
import { describeScanResult } from './describeScanResult';
import { toScanResult } from './scanResults';
import { submitScan } from './submitScan';
import { getErrorMessage } from '../../api';
import { useToast } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { parseQrPayload } from '../../utils/qrPayload';
import { useTimeFormatter } from '../../utils/useTimeFormatter';
import { useIsServerReachable } from '../connectivity/reachability';
import { useAddWalkInMutation } from '../eventManagement/queries';
import { useSeatRequest } from '../eventManagement/useSeatRequest';

const WALK_IN_OFFLINE = {
  type: 'server_unreachable',
  reason: 'A personal code needs a connection. Scan their event pass, or try again once online.',
};

/** Turns camera frames into check-ins. `result` is that of the latest code, or null before any. */
export function useScanner(event, registrations) {
  const runtime = useRuntime();
  const isServerReachable = useIsServerReachable();
  const timeFormatter = useTimeFormatter(event.store.timeZone);
  const showToast = useToast();
  const addWalkIn = useSeatRequest(useAddWalkInMutation(event.id));
  const [isNewCode] = useState(createRepeatFilter);
  const [result, setResult] = useState(null);
  const scanCountRef = useRef(0);
  // Scanning a personal code again during its request would repeat the capacity question.
  const [pendingWalkInTokens] = useState(() => new Set());

  // Closing the scanner supersedes a pending scan, as the next code does.
  useEffect(
    () => () => {
      scanCountRef.current += 1;
    },
    [],
  );

  function reportSupersededResult(supersededResult) {
    const { tone, title, message } = describeScanResult(supersededResult, event, timeFormatter);
    if (tone === 'danger') {
      runtime.services.haptics.triggerFeedback('error');
      showToast(`Earlier scan: ${title}. ${message}`, { tone });
    }
  }

  async function checkInWalkIn(personalToken) {
    pendingWalkInTokens.add(personalToken);
    try {
      const registration = await addWalkIn({ personalToken });
      return registration && toScanResult({ registration });
    } catch (error) {
      return { ...toScanResult({ error }), reason: getErrorMessage(error) };
    } finally {
      pendingWalkInTokens.delete(personalToken);
    }
  }

  async function handleCode(code) {
    const { type, eventId, token } = parseQrPayload(code);
    if (!isNewCode(code, Date.now()) || pendingWalkInTokens.has(token)) {
      return;
    }
    scanCountRef.current += 1;
    const scanNumber = scanCountRef.current;

    function showResult(nextResult) {
      // A slow response must not replace the result of the next player.
      if (scanNumber === scanCountRef.current) {
        setResult(nextResult && { ...nextResult, scanNumber });
      } else if (nextResult) {
        reportSupersededResult(nextResult);
      }
    }

    showResult({ type: 'pending' });
    if (type === 'personal') {
      showResult(isServerReachable ? await checkInWalkIn(token) : WALK_IN_OFFLINE);
    } else if (eventId === event.id) {
      const registration = registrations?.find(({ checkInToken }) => checkInToken === token);
      await submitScan(runtime, { event, registration, token, isServerReachable }, showResult);
    } else {
      showResult({ type: 'invalid_token' });
    }
  }

  return { result, handleCode };
}
