import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LINK_TEXT_COLORS } from '@/components/network/linkColors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/design-system/spacing';

import { LinkLine } from './LinkLine';
import { PathEndpoint } from './PathEndpoint';
import { LINK_THICKNESS, RING_SIZE, type PathLink, type PathProps } from './pathSegments';

const ENDPOINT_WIDTH = 78;

export function HorizontalPath({ segments, isLive }: PathProps) {
  return (
    <Card style={styles.path}>
      {segments.map((segment) => (
        <Fragment key={segment.nodeId}>
          <PathEndpoint segment={segment} isLive={isLive} style={styles.endpoint}>
            <AppText variant="pill" numberOfLines={2} isCentered style={styles.caption}>
              {/* The zero-width space lets a MAC address wrap between octets. */}
              {segment.name.replaceAll(':', ':\u200B')}
            </AppText>
          </PathEndpoint>
          {segment.link && <HorizontalLink link={segment.link} isLive={isLive} />}
        </Fragment>
      ))}
    </Card>
  );
}

function HorizontalLink({ link, isLive }: { link: PathLink; isLive: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible role="group" aria-label={link.accessibilityLabel} style={styles.link}>
      <AppText variant="pill" color={LINK_TEXT_COLORS[link.quality]} isCentered>
        {t(`network.quality.${link.quality}`)}
      </AppText>
      <LinkLine quality={link.quality} isLive={isLive} style={styles.line} />
      <AppText variant="axis" color="textSecondary" isCentered>
        {link.detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  endpoint: { width: ENDPOINT_WIDTH, alignItems: 'center', gap: spacing.sm },
  caption: { alignSelf: 'stretch' },
  link: {
    flex: 1,
    height: RING_SIZE,
    justifyContent: 'space-between',
    // Extends the line to the rings, which are narrower than their captions.
    marginHorizontal: (RING_SIZE - ENDPOINT_WIDTH) / 2,
    pointerEvents: 'none',
  },
  line: {
    position: 'absolute',
    top: (RING_SIZE - LINK_THICKNESS) / 2,
    width: '100%',
    height: LINK_THICKNESS,
  },
});
