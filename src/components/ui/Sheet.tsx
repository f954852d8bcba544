import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertHost } from './AlertHost';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Rises from the bottom for as long as it is rendered. Use it for questions too: `Alert.alert` does nothing on the web. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.sheet}>
          <Row spread style={styles.top}>
            <Text variant="heading">{title}</Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <AlertHost />
    </Modal>
  );
}

const useStyles = makeStyles(theme => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: theme.scrim },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.picture,
    borderTopRightRadius: radius.picture,
    backgroundColor: theme.page,
  },
  top: { paddingLeft: space.lg, padding: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg },
}));
