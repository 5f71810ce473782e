import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BackHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

/** For the `header` of a `Screen`. */
export function BackHeader({ title, trailing }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the arrow, rather than its touch target, with the content.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.medium },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
