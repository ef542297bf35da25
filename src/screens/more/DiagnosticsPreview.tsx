import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiagnosticsReport } from '@/api/backend/generated/types';
import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/design-system/spacing';
import { getBackhaulQuality } from '@/domain/signal';
import { joinDetails } from '@/i18n/formatters';

function getGatewayStatus(gateway: NonNullable<DiagnosticsReport['gateway']>) {
  if (!gateway.isReachable) return 'notConnected';
  return gateway.isInternetOnline ? 'online' : 'internetDown';
}

export function DiagnosticsPreview({ report }: { report: DiagnosticsReport }) {
  const { t } = useTranslation();
  const { gateway, counts } = report;
  const extenders = report.nodes.filter((node) => node.role === 'extender');
  const errorCodes = [...new Set(report.recentErrors.map((error) => error.code))];

  return (
    <>
      <ListCard>
        <DetailRow
          label={t('more.diagnostics.app')}
          value={t('more.appVersion', { version: report.appVersion })}
        />
        <DetailRow
          label={t('more.diagnostics.phone')}
          value={joinDetails(report.platform, report.osVersion)}
        />
        {gateway && (
          <DetailRow
            label={t('network.role.gateway')}
            value={joinDetails(
              gateway.model,
              gateway.firmware,
              t(`more.gateway.status.${getGatewayStatus(gateway)}`),
            )}
          />
        )}
        {extenders.map((node, index) => (
          <DetailRow
            key={index}
            label={t('more.diagnostics.extender', { number: index + 1 })}
            value={joinDetails(
              node.model,
              node.firmware,
              t(`network.signal.${getBackhaulQuality(node)}`),
            )}
          />
        ))}
        <DetailRow
          label={t('more.diagnostics.devices')}
          value={t('more.diagnostics.deviceCounts', counts)}
        />
        <DetailRow label={t('more.diagnostics.profiles')} value={String(counts.profileCount)} />
        <DetailRow
          label={t('more.diagnostics.recentErrors')}
          value={joinDetails(...errorCodes) || t('more.diagnostics.noErrors')}
        />
      </ListCard>
      <View style={[layoutStyles.row, styles.privacyNote]}>
        <Icon icon={ShieldCheck} color="accent" />
        <AppText variant="secondary" color="textSecondary" style={layoutStyles.fill}>
          {t('more.diagnostics.privacy')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: { padding: spacing.xs },
});
