import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SlideProps } from './slideProps';

/** The browser's own scroll snapping: the phone's carousel would add 300 kB, and needs its worklets compiled. */
export function Slides({ items, renderItem, index, onIndexChange }: SlideProps) {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef(0);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (swipedTo.current !== index) {
      swipedTo.current = index;
      scroller.current?.scrollTo({ x: index * width, animated: false });
    }
  }, [index, width]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => setWidth(known => nativeEvent.layout.width || known)}
      onScroll={({ nativeEvent }) => {
        swipedTo.current = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(swipedTo.current);
      }}
    >
      {items.map(item => (
        <View key={item ?? 'drawing'} style={[styles.slide, { width }]}>
          {renderItem(item)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ slide: { height: '100%' } });
