import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LINK_TEXT_COLORS } from '@/components/network/linkColors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';

import { LinkLine } from './LinkLine';
import { PathEndpoint } from './PathEndpoint';
import { LINK_THICKNESS, RING_SIZE, type PathLink, type PathProps } from './pathSegments';

/** Grows downwards, so it fits any number of hops and any text size. */
export function VerticalPath({ segments, isLive }: PathProps) {
  return (
    <Card style={styles.path}>
      {segments.map((segment) => (
        <View key={segment.nodeId}>
          <PathEndpoint segment={segment} isLive={isLive} style={layoutStyles.row}>
            <AppText variant="button" numberOfLines={1} style={layoutStyles.fill}>
              {segment.name}
            </AppText>
            {segment.nodeId !== null && (
              <Icon icon={ChevronRight} color="textSecondary" size={18} />
            )}
          </PathEndpoint>
          {segment.link && <VerticalLink link={segment.link} isLive={isLive} />}
        </View>
      ))}
    </Card>
  );
}

function VerticalLink({ link, isLive }: { link: PathLink; isLive: boolean }) {
  const { t } = useTranslation();
  const { quality, detail, accessibilityLabel } = link;
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={layoutStyles.row}>
      <LinkLine quality={quality} isLive={isLive} style={styles.line} />
      <View style={[layoutStyles.wrappingRow, styles.description]}>
        <AppText variant="label" color={LINK_TEXT_COLORS[quality]}>
          {t(`network.quality.${quality}`)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { gap: 0 },
  line: {
    alignSelf: 'stretch',
    width: LINK_THICKNESS,
    marginHorizontal: (RING_SIZE - LINK_THICKNESS) / 2,
  },
  description: { flex: 1, justifyContent: 'flex-start', paddingVertical: spacing.sm },
});
