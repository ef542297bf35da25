import { useTranslation } from 'react-i18next';

import type { MeshNode } from '@/api/gateway/generated/types';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';

export function AboutSection({ node }: { node: MeshNode }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  return (
    <Section title={t('node.about.title')}>
      <ListCard>
        <DetailRow label={t('node.about.model')} value={node.model} />
        <DetailRow label={t('node.about.role')} value={t(`network.role.${node.role}`)} />
        <DetailRow label={t('node.about.firmware')} value={node.firmware} />
        <DetailRow label={t('node.about.bootedAt')} value={formatDayAndTime(node.bootedAt)} />
      </ListCard>
    </Section>
  );
}
