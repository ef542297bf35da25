import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListCardItem } from './ListCardItem';

/** A card of rows with separators. For a long list, use FlashList with `ListCardItem`. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}
