import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { publicPhotoUrl } from '../../services/images';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { space } from '../ui/theme';

interface Props {
  name: string;
  photoIds: string[];
  /** The last slide. It comes forward whenever `drawingVersion` changes. */
  drawing: ReactElement;
  drawingVersion: string;
}

export default function PhotoCarousel({ name, photoIds, drawing, drawingVersion }: Props) {
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const shownVersion = useRef(drawingVersion);
  useEffect(() => {
    if (shownVersion.current !== drawingVersion) {
      shownVersion.current = drawingVersion;
      carousel.current?.scrollTo({ index: photoIds.length, animated: false });
      setIndex(photoIds.length);
    }
  }, [drawingVersion, photoIds.length]);
  return (
    <View style={styles.fill}>
      <Carousel
        ref={carousel}
        loop={false}
        data={[...photoIds, null]}
        style={styles.fill}
        onSnapToItem={setIndex}
        // Leaves up and down to the page.
        onConfigurePanGesture={pan => pan.activeOffsetX([-12, 12])}
        renderItem={({ item }) =>
          item ? <Image aria-label={`Photo of ${name}`} source={{ uri: publicPhotoUrl(item, 'full') }} style={styles.fill} /> : drawing
        }
      />
      <Row spread align="flex-end" style={styles.controls}>
        <IconButton variant="raised" icon={ChevronLeft} label="Previous picture" disabled={index === 0} onPress={() => carousel.current?.prev()} />
        <Badge tone="neutral" label={`${index + 1} / ${photoIds.length + 1}`} />
        <IconButton variant="raised" icon={ChevronRight} label="Next picture" disabled={index === photoIds.length} onPress={() => carousel.current?.next()} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  controls: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.sm, pointerEvents: 'box-none' },
});
