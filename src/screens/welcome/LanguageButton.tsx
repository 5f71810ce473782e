import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useLanguage } from '../../hooks/useLanguage';
import { updateSettings } from '../../redux/settingsSlice';
import { radii, sizes, spacing } from '../../theme';

/** Names the other language in its own script, and switches to it. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Touchable
      role="button"
      onPress={() => dispatch(updateSettings({ language: otherLanguage }))}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <Icon name="web" color="accent" />
        <Text variant="label" color="accent">
          {t(`settings.language.${otherLanguage}`)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ tints }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: tints.accent,
  },
}));
