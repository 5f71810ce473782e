import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { DisclosureIllustration } from '../../components/illustrations/DisclosureIllustration';
import { OnboardingProgress } from '../../components/OnboardingProgress';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootStackParamList } from '../../navigation/routes';
import { FactList } from '../privacy/FactList';
import { PrivacyFacts } from '../privacy/PrivacyFacts';
import { ConsentButtons } from './ConsentButtons';

const ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO = 0.15;

export function DisclosureScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { params } = useRoute<RouteProp<RootStackParamList, 'Disclosure'>>();
  const isOnboarding = useAppSelector(state => !state.settings.onboardingCompleted);
  const { title, introduction, reads, taps } = t('onboarding.disclosure', { returnObjects: true });
  return (
    <Screen
      header={isOnboarding ? <OnboardingProgress step="Disclosure" /> : <BackHeader />}
      footer={!params?.isReadOnly && <ConsentButtons />}
    >
      <DisclosureIllustration height={height * ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO} />
      <TitleHeader title={title} subtitle={introduction} />
      <FactList
        tone="accent"
        facts={[
          { icon: 'eye-outline', ...reads },
          { icon: 'gesture-tap', ...taps },
        ]}
      />
      <PrivacyFacts />
    </Screen>
  );
}
