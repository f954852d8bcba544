import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { SlideProps } from './slideProps';

export function Slides({ items, renderItem, index, onIndexChange }: SlideProps) {
  const carousel = useRef<CarouselRef>(null);
  const data = useMemo(() => items.map(photoId => ({ photoId })), [items]);
  // Not animated: the library ignores a move to the slide that is still nearest, so Previous just after Next would be lost.
  useEffect(() => carousel.current?.scrollTo({ index, animated: false }), [index]);
  return (
    <Carousel
      ref={carousel}
      loop={false}
      data={data}
      keyExtractor={({ photoId }) => photoId ?? 'drawing'}
      style={styles.fill}
      onSnapToItem={onIndexChange}
      // Leaves up and down to the page.
      onConfigurePanGesture={pan => pan.activeOffsetX([-12, 12])}
      renderItem={({ item }) => renderItem(item.photoId)}
    />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
