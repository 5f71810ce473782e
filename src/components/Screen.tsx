import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../hooks/createUseStyles';
import { borderWidths, sizes, spacing } from '../theme';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** `false` for content that scrolls itself and sets its own margins. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android does not resize an edge-to-edge window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
      style={styles.page}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footerBar}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingTop: spacing.small },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
    paddingBottom: spacing.huge,
  },
  footerBar: { borderTopWidth: borderWidths.regular, borderTopColor: colors.outline },
  footer: {
    gap: spacing.extraSmall,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
}));
