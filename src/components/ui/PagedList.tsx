import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { Loaded, type Query } from './Loaded';
import { SCROLLS_BY_KEYS, space } from './theme';

interface Props<Item> {
  /** From an endpoint made with `pages`. */
  query: Query<{ pages: { items: Item[] }[] }> & {
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage(): unknown;
  };
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** A virtualised list that loads more as it is scrolled. Put it in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({ query, renderItem, empty, header }: Props<Item>) {
  const refresh = useAction(async () => query.refetch());
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <FlashList
          {...SCROLLS_BY_KEYS}
          data={pages.flatMap(page => page.items)}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <View key={item.id} style={styles.item}>
              {renderItem(item)}
            </View>
          )}
          ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={{ disabled: true }}
          // A row kept for reuse would still be read aloud.
          maxItemsInRecyclePool={0}
          keyboardShouldPersistTaps="handled"
          refreshing={refresh.busy}
          onRefresh={refresh.run}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.md } });
