import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeIllustration } from '../../components/illustrations/WelcomeIllustration';
import { Text } from '../../components/Text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

/** The height of everything on Welcome except the illustration. */
const FORM_HEIGHT = 560;
const MIN_ILLUSTRATION_HEIGHT = 88;
const MAX_ILLUSTRATION_HEIGHT = 220;
const MAX_ILLUSTRATION_HEIGHT_TO_WIDTH_RATIO = 0.56;
/** In a narrower window, each line of the large headline would wrap. */
const MIN_HEADLINE_WINDOW_WIDTH = 360;

/** The illustration takes only the spare height, so that both countries show without scrolling. */
export function WelcomeIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const illustrationHeight = Math.min(
    Math.max(height - top - bottom - FORM_HEIGHT * fontScale, MIN_ILLUSTRATION_HEIGHT),
    width * MAX_ILLUSTRATION_HEIGHT_TO_WIDTH_RATIO,
    MAX_ILLUSTRATION_HEIGHT,
  );
  const headlineVariant = useIsNarrowWindow(MIN_HEADLINE_WINDOW_WIDTH) ? 'title' : 'headline';
  return (
    <>
      <WelcomeIllustration height={illustrationHeight} />
      <View>
        <View accessible role="heading">
          <Text variant={headlineVariant}>{t('onboarding.welcome.headline')}</Text>
          <Text variant={headlineVariant} color="accent">
            {t('onboarding.welcome.headlineAccent')}
          </Text>
        </View>
        <Text variant="bodySmall" color="secondaryText">
          {t('onboarding.welcome.introduction')}
        </Text>
      </View>
    </>
  );
}
