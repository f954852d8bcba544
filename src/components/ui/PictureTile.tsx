import type { Picture } from '@homebaker/domain/contract';
import { drawingFromCode } from '@homebaker/domain/drawing';
import { useState } from 'react';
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
  // An order or a cart can outlive the photo that its listing had.
  const [missingId, setMissingId] = useState<string | null>(null);
  const photoId = picture.photoId === missingId ? null : picture.photoId;
  return (
    <Image
      aria-hidden
      source={{ uri: pictureUrl({ ...picture, photoId }) }}
      onError={() => setMissingId(picture.photoId)}
      resizeMode={photoId ? 'cover' : 'contain'}
      style={[styles.tile, { width, aspectRatio, backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.card } });
