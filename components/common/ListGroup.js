import { Children } from 'react';
import { View } from 'react-native';
import GroupedItem from './GroupedItem';

/** A rounded card of a few rows. Virtualized lists wrap each row in `GroupedItem` instead. */
export default function ListGroup({ separatorInset, style, children }) {
  const rows = Children.toArray(children);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          separatorInset={separatorInset}
        >
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}
