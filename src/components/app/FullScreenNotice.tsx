import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { makeStyles } from '../ui/theme';

/** Stands in for the whole app, so it needs no navigator. */
export function FullScreenNotice(props: ComponentProps<typeof EmptyState>) {
  return (
    <View style={useStyles().page}>
      <EmptyState {...props} />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: theme.page },
}));
