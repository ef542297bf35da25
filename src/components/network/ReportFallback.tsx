import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

import { ErrorState } from '../ui/ErrorState';
import { ConnectionFallback } from './ConnectionFallback';
import { getReportErrorMessage } from './reportErrorMessage';
import { ReportSkeleton } from './ReportSkeleton';

interface ReportFallbackProps {
  error: unknown;
  errorTitle: string;
  onRetry: () => void;
}

/** As `ConnectionFallback`, for a report whose read can fail while the gateway is live. */
export function ReportFallback({ error, errorTitle, onRetry }: ReportFallbackProps) {
  const isLive = useNetwork(selectIsLive);
  if (!isLive || !error) {
    return (
      <ConnectionFallback>
        <ReportSkeleton />
      </ConnectionFallback>
    );
  }
  return <ErrorState title={errorTitle} message={getReportErrorMessage(error)} onRetry={onRetry} />;
}
