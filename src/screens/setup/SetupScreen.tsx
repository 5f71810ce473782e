import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { OnboardingProgress } from '../../components/OnboardingProgress';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import { countDoneSteps, findBlockingStep, SETUP_STEPS } from '../../domain/setup/setupSteps';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectStepStatuses } from '../../redux/selectors/setupSelectors';
import { ManufacturerAdvice } from './ManufacturerAdvice';
import { OnboardingButtons } from './OnboardingButtons';
import { StepCard } from './StepCard';
import { useSetupActions } from './useSetupActions';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnboarding = useAppSelector(state => !state.settings.onboardingCompleted);
  const statuses = useAppSelector(selectStepStatuses);
  const { openStep, findProblem } = useSetupActions(statuses);
  const blockingStep = findBlockingStep(statuses);
  const unfinishedStep = SETUP_STEPS.find(step => statuses[step] !== 'done');
  // A driver who comes back after onboarding has come for the skipped steps too.
  const currentStep = isOnboarding ? blockingStep : unfinishedStep;

  return (
    <Screen
      header={isOnboarding ? <OnboardingProgress step="Setup" /> : <BackHeader />}
      footer={isOnboarding && <OnboardingButtons blockingStep={blockingStep} />}
    >
      <TitleHeader
        title={t('onboarding.setup.title')}
        subtitle={
          unfinishedStep
            ? t('onboarding.setup.progress', { count: countDoneSteps(statuses) })
            : t('onboarding.setup.complete')
        }
      />
      {SETUP_STEPS.map(step => (
        <StepCard
          key={step}
          step={step}
          status={statuses[step]}
          problem={findProblem(step)}
          isCurrent={step === currentStep}
          onOpen={() => openStep(step)}
        />
      ))}
      <ManufacturerAdvice />
      <RowGroup>
        <ListRow
          icon="cellphone-screenshot"
          title={t('onboarding.setup.capture.title')}
          subtitle={t('onboarding.setup.capture.description')}
          onPress={() => navigation.navigate('Capture', undefined, { pop: true })}
        />
      </RowGroup>
      <Banner icon="shield-lock-outline" message={t('onboarding.setup.privacyNote')} />
    </Screen>
  );
}
