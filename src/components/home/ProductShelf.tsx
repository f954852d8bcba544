import type { Picture } from '@homebaker/domain/contract';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Row, Stack } from '../ui/Layout';
import { PictureTile } from '../ui/PictureTile';
import { Text } from '../ui/Text';
import { space, useIsWide } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TILE_WIDTH = 156;

interface Tile {
  id: string;
  name: string;
  picture: Picture;
  detail: string;
  when?: string;
  open(): void;
}

const tileOf = ({ id, name, picture, detail, when, open }: Tile): ReactElement => (
  <Touchable key={id} onPress={open} style={styles.tile}>
    <PictureTile picture={picture} width={TILE_WIDTH} aspectRatio={1.22} />
    <Stack gap="none">
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="small" colour="quiet">
        {detail}
      </Text>
      {when ? (
        <Text variant="label" colour="good">
          {when}
        </Text>
      ) : null}
    </Stack>
  </Touchable>
);

/** A row that scrolls sideways on a phone, and a grid on a wide window. */
export function ProductShelf({ tiles }: { tiles: Tile[] }) {
  return useIsWide() ? (
    <Row wrap gap="md" align="flex-start">
      {tiles.map(tileOf)}
    </Row>
  ) : (
    <FlatList
      horizontal
      data={tiles}
      renderItem={({ item }) => tileOf(item)}
      // Pictures cost data, so those far along the row wait until it is scrolled.
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, gap: space.sm },
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { gap: space.md, paddingHorizontal: space.lg },
});
