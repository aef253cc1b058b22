import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useIsOnline, type RecordList} from '@app/sync';
import {useTheme} from '@app/theme';
import {LoadState} from '../load-state';
import {styles} from './styles';

interface Props<Row> {
  list: RecordList<Row>;
  renderRow: (row: Row) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  isCompact?: boolean;
  isScrollEnabled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised list that loads further pages on scroll and shows every load state. */
export function PagedList<Row extends {id: string}>({
  list,
  renderRow,
  empty,
  header,
  isCompact,
  isScrollEnabled,
  contentStyle,
}: Props<Row>): ReactElement {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const isLoadingMore = list.hasMore && isOnline && list.rows.length > 0;
  return (
    <FlashList
      data={list.rows}
      keyExtractor={({id}) => id}
      renderItem={({item}) => renderRow(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={
        <LoadState state={list} empty={empty} isCompact={isCompact} />
      }
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator
            color={colors.secondaryText}
            style={styles.spinner}
          />
        ) : null
      }
      onEndReached={list.loadMore}
      // New rows arrive at the top and must become visible there.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEnabled={isScrollEnabled}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}
