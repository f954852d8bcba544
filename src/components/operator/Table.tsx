import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsAtDesk } from '../../hooks/useConsole';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/Layout';
import { Loaded, type Query } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { makeStyles, radius, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Column<Item> {
  /** Empty for a column of buttons. */
  title: string;
  render(item: Item): ReactNode;
  /** Its share of the width. */
  share?: number;
  numeric?: boolean;
}

interface Props<Item> {
  items: Item[];
  /** The first names the row. On a phone the others stand under it, each beside its title. */
  columns: Column<Item>[];
  /** Rows that open hold no buttons of their own. */
  onOpen?(item: Item): void;
}

function Cell({ children, isFirst }: { children: ReactNode; isFirst?: boolean }) {
  return typeof children === 'object' ? (
    children
  ) : (
    <Text variant={isFirst ? 'label' : 'small'}>{children}</Text>
  );
}

function Cells<Item>({ item, columns }: { item: Item; columns: Column<Item>[] }) {
  const styles = useStyles();
  const isAtDesk = useIsAtDesk();
  return columns.map(({ title, render, share = 1, numeric }, index) => {
    const value = render(item);
    const content = <Cell isFirst={index === 0}>{value}</Cell>;
    if (isAtDesk) {
      return (
        <View key={title} style={[styles.cell, { flex: share }, numeric && styles.numeric]}>
          {content}
        </View>
      );
    }
    return index === 0 || !title ? (
      <View key={title}>{content}</View>
    ) : value ? (
      <Row key={title} spread gap="md" align="flex-start">
        <Text variant="small" colour="quiet" style={styles.caption}>
          {title}
        </Text>
        <View style={styles.value}>{content}</View>
      </Row>
    ) : null;
  });
}

export function Table<Item extends { id: string }>({ items, columns, onOpen }: Props<Item>) {
  const styles = useStyles();
  const isAtDesk = useIsAtDesk();
  return (
    <View style={styles.table}>
      {isAtDesk && (
        <View style={[styles.row, styles.across, styles.head]}>
          {columns.map(({ title, share = 1, numeric }) => (
            <View key={title} style={[styles.cell, { flex: share }, numeric && styles.numeric]}>
              <Text variant="label" colour="quiet">
                {title}
              </Text>
            </View>
          ))}
        </View>
      )}
      {items.map((item, index) => {
        const style = [styles.row, isAtDesk && styles.across, index > 0 && styles.ruled];
        const cells = <Cells item={item} columns={columns} />;
        return onOpen ? (
          <Touchable key={item.id} onPress={() => onOpen(item)} style={style}>
            {cells}
          </Touchable>
        ) : (
          <View key={item.id} testID="row" style={style}>
            {cells}
          </View>
        );
      })}
    </View>
  );
}

interface PagedProps<Item> extends Omit<Props<Item>, 'items'> {
  query: Query<{ pages: { items: Item[] }[] }> & {
    currentData?: { pages: { items: Item[] }[] };
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
  empty: ReactElement;
}

export function PagedTable<Item extends { id: string }>({ query, empty, ...table }: PagedProps<Item>) {
  return (
    // Rows of the last search must not stand as the answer to one that failed.
    <Loaded query={query.error ? { ...query, data: query.currentData } : query}>
      {({ pages }) => {
        const items = pages.flatMap(page => page.items);
        return (
          <Stack>
            {items.length === 0 ? empty : <Table items={items} {...table} />}
            {query.hasNextPage && (
              <Button
                variant="secondary"
                label="Show more"
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </Stack>
        );
      }}
    </Loaded>
  );
}

/** A cell with a second, quieter line. */
export function TwoLines({ main, detail }: { main: string; detail?: string | null }) {
  return (
    <Stack gap="none">
      <Text variant="label">{main}</Text>
      {detail ? (
        <Text variant="small" colour="quiet">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(theme => ({
  table: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  row: { gap: space.xs, minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, paddingVertical: space.md },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  head: { backgroundColor: theme.neutralSoft },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  cell: { minWidth: 0 },
  numeric: { alignItems: 'flex-end' },
  caption: { flexShrink: 0, maxWidth: '45%' },
  value: { flexShrink: 1 },
}));
