import type { Picture } from '@homebaker/domain/contract';
import { drawingFromCode } from '@homebaker/domain/drawing';
import { Image, StyleSheet, type DimensionValue } from 'react-native';
import { pictureUrl } from '../../services/images';
import { radius, useTheme } from './theme';

interface Props {
  picture: Picture;
  width: DimensionValue;
  aspectRatio?: number;
}

/** A cached image, for cards and lists. The words beside it say what it shows. */
export function PictureTile({ picture, width, aspectRatio = 1 }: Props) {
  const backgroundColor = useTheme().backdrops[drawingFromCode(picture.drawingCode).backdrop];
  return (
    <Image
      aria-hidden
      source={{ uri: pictureUrl(picture) }}
      resizeMode={picture.photoId ? 'cover' : 'contain'}
      style={[styles.tile, { width, aspectRatio, backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.card } });
