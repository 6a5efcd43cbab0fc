import { Button, RingedIconLayout } from '../common';

export function CrashScreen({ onRestart }) {
  return (
    <RingedIconLayout
      icon="alert-circle-outline"
      tone="error"
      title="Something went wrong"
      message="Your scans, waiting files and drafts are still on this phone."
    >
      <Button label="Restart Porchlight" icon="refresh" onPress={onRestart} />
    </RingedIconLayout>
  );
}
