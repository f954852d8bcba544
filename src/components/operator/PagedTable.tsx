import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Loaded, type Query } from '../ui/Loaded';
import { Table, type TableProps } from './Table';

interface PagedProps<Item> extends Omit<TableProps<Item>, 'items'> {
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
