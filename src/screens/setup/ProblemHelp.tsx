import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { InstructionList } from './InstructionList';
import type { SetupProblem } from './useSetupActions';

export function ProblemHelp({ problem }: { problem: SetupProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View accessible aria-live="polite">
        <Text variant="subheading">{t(`onboarding.setup.${problem}.title`)}</Text>
        <Text variant="bodySmall">{t(`onboarding.setup.${problem}.body`)}</Text>
      </View>
      {problem === 'stillOff' && (
        <InstructionList
          instructions={[
            t('onboarding.setup.stillOff.openMenu'),
            t('onboarding.setup.stillOff.allow'),
            t('onboarding.setup.stillOff.retry'),
          ]}
        />
      )}
    </>
  );
}
