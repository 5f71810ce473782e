import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { SetupStep } from '../../domain/setup/setupSteps';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { skipSetupStep } from '../../redux/setupThunks';

export function OnboardingButtons({ blockingStep }: { blockingStep?: SetupStep }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        label={t('common.continue')}
        isDisabled={blockingStep !== undefined}
        onPress={() => navigation.navigate('Access')}
      />
      {blockingStep !== undefined && blockingStep !== 'accessibility' && (
        <Button
          variant="text"
          label={t(`onboarding.setup.steps.${blockingStep}.skip`)}
          onPress={() => dispatch(skipSetupStep(blockingStep))}
        />
      )}
    </>
  );
}
