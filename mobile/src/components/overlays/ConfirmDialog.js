import { Dialog } from './Dialog';
import { Button } from '../basic/Button';

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onResult,
  ...dialogProps
}) {
  return (
    <Dialog
      visible
      tone={destructive ? 'danger' : 'brand'}
      onClose={() => onResult(false)}
      {...dialogProps}
    >
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onResult(true)}
      />
      <Button variant="secondary" label={cancelLabel} onPress={() => onResult(false)} />
    </Dialog>
  );
}
