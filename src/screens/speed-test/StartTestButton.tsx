import { Button } from '@/components/ui/Button';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { startSpeedTest } from '@/store/actions/speedTestActions';
import { selectIsLive } from '@/store/network/selectors';

interface StartTestButtonProps {
  label: string;
  isRunning?: boolean;
}

export function StartTestButton({ label, isRunning }: StartTestButtonProps) {
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  return (
    <Button
      label={label}
      variant={isRunning ? 'secondary' : 'primary'}
      isBusy={isRunning}
      isDisabled={!isLive}
      onPress={() => void startSpeedTest(runtime)}
    />
  );
}
