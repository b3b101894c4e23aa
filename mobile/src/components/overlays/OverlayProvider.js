import { createContext, useCallback, useContext, useMemo, useState } from 'react';

import { ActionSheet } from './ActionSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

const OverlayContext = createContext(null);

/** Hosts the confirmation dialog, the action sheet and the toast above `children`. */
export function OverlayProvider({ children }) {
  const [confirmations, setConfirmations] = useState([]);
  const [actionSheet, setActionSheet] = useState(null);
  const [toast, setToast] = useState(null);
  const hideToast = useCallback(() => setToast(null), []);
  const [confirmation] = confirmations;

  const overlays = useMemo(
    () => ({
      confirm: options =>
        new Promise(resolve => setConfirmations(queue => [...queue, { options, resolve }])),
      showActionSheet: setActionSheet,
      dismissOverlays() {
        setActionSheet(null);
        setConfirmations(queue => {
          // Resolving is idempotent, so React may call this updater twice.
          queue.forEach(request => request.resolve(false));
          return [];
        });
      },
      showToast: (message, { tone = 'success' } = {}) =>
        setToast(previous => ({ id: (previous?.id ?? 0) + 1, message, tone })),
    }),
    [],
  );

  function resolveConfirmation(isConfirmed) {
    // A double tap requests the same confirmation twice. Only the first request is confirmed.
    const requests = confirmations.filter(
      ({ options }) => options.title === confirmation.options.title,
    );
    setConfirmations(queue => queue.filter(request => !requests.includes(request)));
    requests.forEach(request => request.resolve(isConfirmed && request === confirmation));
  }

  return (
    <OverlayContext value={overlays}>
      {children}
      {actionSheet && <ActionSheet {...actionSheet} onClose={() => setActionSheet(null)} />}
      {confirmation && <ConfirmDialog {...confirmation.options} onResult={resolveConfirmation} />}
      {toast && (
        <Toast key={toast.id} message={toast.message} tone={toast.tone} onHide={hideToast} />
      )}
    </OverlayContext>
  );
}

/**
 * @returns {(options: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, icon?: string, destructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(OverlayContext).confirm;
}

/**
 * @returns {(options: {title: string, message?: string, actions: {label: string,
 *   subtitle?: string, icon?: string, destructive?: boolean, disabled?: boolean,
 *   onPress: () => void}[]}) => void}
 */
export function useActionSheet() {
  return useContext(OverlayContext).showActionSheet;
}

/** @returns {() => void} Closes the action sheet and declines every pending confirmation. */
export function useDismissOverlays() {
  return useContext(OverlayContext).dismissOverlays;
}

/**
 * An open `Dialog` or `Sheet` covers the toast, so those show their errors inline.
 *
 * @returns {(message: string, options?: {tone: 'success' | 'danger' | 'default'}) => void}
 */
export function useToast() {
  return useContext(OverlayContext).showToast;
}
