import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/design-system/colors';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layoutStyles';

interface CardHeadingProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  /** A changing measurement. An empty string is left out. */
  detail: string;
  badge?: ReactNode;
}

/** The first row of a card that holds a meter. */
export function CardHeading({ title, detail, badge, ...tileProps }: CardHeadingProps) {
  return (
    <View style={layoutStyles.row}>
      <IconTile {...tileProps} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View accessible style={layoutStyles.shrink}>
          <AppText variant="rowTitle">{title}</AppText>
          {detail !== '' && (
            <AppText variant="secondary" color="textSecondary" isTabular>
              {detail}
            </AppText>
          )}
        </View>
        {badge}
      </View>
    </View>
  );
}
