import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTap } from '../hooks/useTap';
import { COLUMN, motion, radius, space, themedStyles } from '../theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { TypingContext } from './typing';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content: the sheet's main button. */
  footer?: ReactNode;
  /** What is typed here is kept as a draft, so closing needs no question. */
  keepsTyping?: boolean;
};

/**
 * A sheet that is open for as long as it is rendered and its screen is in front. Show one at a time:
 * iOS presents no sibling modals.
 */
export function Sheet({ title, onClose, children, footer, keepsTyping }: Props) {
  const styles = useStyles();
  const [typing, setTyping] = useState<'none' | 'unsaved' | 'questioned'>('none');
  const typed = useCallback(() => setTyping('unsaved'), []);
  const askToClose = () => (typing === 'none' || keepsTyping ? onClose() : setTyping('questioned'));
  const tapOutside = useTap(askToClose);
  const inFront = useIsFocused();
  const insets = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(useReducedMotion.getState() ? 0 : 48));
  useEffect(() => {
    if (!inFront) return;
    Animated.timing(rise, {
      toValue: 0,
      duration: motion.quick,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [rise, inFront]);

  if (!inFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={askToClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + space.lg, transform: [{ translateY: rise }] },
          ]}
        >
          <View style={styles.grab} />
          <View style={styles.top}>
            <Text variant="title" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={askToClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <TypingContext value={typed}>{children}</TypingContext>
          </ScrollView>
          {typing === 'questioned' ? (
            <View style={styles.footer}>
              <Text variant="strong" role="alert" center>
                Close without saving what you typed?
              </Text>
              <Button label="Keep editing" onPress={typed} />
              <Button kind="danger" label="Discard" onPress={onClose} />
            </View>
          ) : (
            footer && <View style={styles.footer}>{footer}</View>
          )}
        </Animated.View>
        {/* After the sheet, since a browser puts the focus on a dialog's first control. */}
        <Pressable accessible={false} tabIndex={-1} onPress={tapOutside} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

type ConfirmProps = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that removes work. Confirming closes it. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: ConfirmProps) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  const buttons = (
    <>
      <Button kind="danger" label={confirmLabel} testID="confirm" onPress={confirm} />
      <Button kind="text" label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  grab: {
    width: 40,
    height: 3,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
