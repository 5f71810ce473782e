import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

const STARTS_WITH_ARABIC_WORD = /^[^a-z]*[\u0621-\u064a]/i;

/** One line in the address's own direction, so that truncation removes its end in either language. */
export function AddressLine({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const text = address || t('offer.notShown');
  const writingDirection = STARTS_WITH_ARABIC_WORD.test(text) ? 'rtl' : 'ltr';
  return (
    <View style={styles.line}>
      <Text
        color={address ? 'text' : 'secondaryText'}
        numberOfLines={1}
        style={[styles.text, { writingDirection }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  text: { flexShrink: 1 },
});
