import type { ShelfItem } from '@homebaker/domain/contract';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesWords } from '../../helpers/listingWords';
import { useAction } from '../../hooks/useAction';
import { EmptyState } from '../ui/EmptyState';
import { TextField } from '../ui/TextField';
import { space } from '../ui/theme';

const SEARCH_FROM = 7;

interface Props<Item> {
  items: Item[];
  searchLabel: string;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  onRefresh(): unknown;
}

export function ShelfList<Item extends ShelfItem>({
  items,
  searchLabel,
  renderItem,
  empty,
  onRefresh,
}: Props<Item>) {
  const [typed, setTyped] = useState('');
  const refresh = useAction(async () => onRefresh());
  return items.length === 0 ? (
    empty
  ) : (
    <>
      {(items.length >= SEARCH_FROM || typed !== '') && (
        <TextField
          hideLabel
          label={searchLabel}
          placeholder={searchLabel}
          inputMode="search"
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <FlashList
        data={items.filter(item => matchesWords(item, typed))}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View key={item.id} style={styles.item}>
            {renderItem(item)}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="Nothing by that name" body="Try a shorter word." />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshing={refresh.busy}
        onRefresh={refresh.run}
      />
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.md } });
