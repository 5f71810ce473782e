import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { DirectionView } from './DirectionView';

interface OverlayProps {
  isVisible: boolean;
  /** Called on Back and on a press outside the content. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal is a separate Android window, so it needs its own direction and gesture root. */
export function Overlay({ isVisible, onDismiss, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onDismiss()}
    >
      <GestureHandlerRootView>
        <DirectionView style={styles.window}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          {children}
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
