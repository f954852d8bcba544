import { drawSvg, type Drawing } from '@homebaker/domain/drawing';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { radius, useTheme } from './theme';

interface Props {
  drawing: Drawing;
  message?: string;
  /** What it shows, for screen readers. */
  label: string;
  height: number;
  /** Kept clear above the cake, for what is laid over the frame. */
  headroom?: number;
}

/** Drawn on the device, so that it follows each choice at once. Lists use `PictureTile`. */
export function LiveDrawing({ drawing, message, label, height, headroom }: Props) {
  const id = `drawing${useId().replace(/\W/g, '')}`;
  const backgroundColor = useTheme().backdrops[drawing.backdrop];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { height, paddingTop: headroom, backgroundColor }]}
    >
      <SvgXml xml={drawSvg(drawing, { message, id })} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.picture, overflow: 'hidden' } });
