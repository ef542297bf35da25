import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/hooks/useNetwork';
import type { OnDemandResource } from '@/store/network/NetworkStore';
import { selectIsLive } from '@/store/network/selectors';

import { Notice } from '../ui/Notice';
import { ConnectionNotice } from './ConnectionNotice';
import { getReportErrorMessage } from './reportErrorMessage';

interface ReportNoticeProps {
  resource: OnDemandResource;
  error: unknown;
  onRetry: () => void;
}

/** Says why a report is stale: the gateway is not live, or the latest read failed. */
export function ReportNotice({ resource, error, onRetry }: ReportNoticeProps) {
  const { t } = useTranslation();
  const isLive = useNetwork(selectIsLive);
  if (!isLive || !error) return <ConnectionNotice resource={resource} />;
  return (
    <Notice
      icon={TriangleAlert}
      color="warning"
      title={t('usage.report.staleTitle')}
      message={getReportErrorMessage(error)}
      actions={[{ label: t('common.tryAgain'), onPress: onRetry }]}
    />
  );
}
