import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  title,
  message,
  icon,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  return (
    <Dialog
      visible
      title={title}
      message={message}
      icon={icon}
      tone={isDestructive ? 'error' : 'primary'}
      onClose={() => onAnswer(false)}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'gradient'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel}
        variant="text"
        onPress={() => onAnswer(false)}
      />
    </Dialog>
  );
}
