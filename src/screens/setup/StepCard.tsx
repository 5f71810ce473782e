import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import type { SetupStep, StepStatus } from '../../domain/setup/setupSteps';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing, type Tone } from '../../theme';
import { ProblemHelp } from './ProblemHelp';
import { useOpenSystemScreen } from '../../hooks/useOpenSystemScreen';
import type { SetupProblem } from './useSetupActions';

/** At font scale 1. In a narrower window, the icon tile would break a title in the middle of a word. */
const MIN_ICON_WINDOW_WIDTH = 290;

const STEP_ICONS: Record<SetupStep, IconName> = {
  accessibility: 'gesture-tap',
  notifications: 'bell-outline',
  battery: 'battery-heart-variant',
};

const STEP_STATUS_STYLES: Record<StepStatus, { tone: Tone; icon: IconName }> = {
  done: { tone: 'success', icon: 'check' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  skipped: { tone: 'neutral', icon: 'minus' },
  not_responding: { tone: 'danger', icon: 'alert-outline' },
};

interface StepCardProps {
  step: SetupStep;
  status: StepStatus;
  problem: SetupProblem | null;
  isCurrent: boolean;
  onOpen: () => void;
}

export function StepCard({
  step,
  status,
  problem,
  isCurrent,
  onOpen,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const openSystemScreen = useOpenSystemScreen();
  const isNarrow = useIsNarrowWindow(MIN_ICON_WINDOW_WIDTH);
  const displayedStatus = isCurrent && status === 'skipped' ? 'pending' : status;
  const { tone, icon } = STEP_STATUS_STYLES[displayedStatus];
  const actionLabel =
    problem === 'notificationsBlocked'
      ? t('onboarding.setup.openNotificationSettings')
      : t(`onboarding.setup.steps.${step}.action`);
  return (
    <Card isHighlighted={isCurrent}>
      <Touchable role="button" onPress={() => onOpen()} style={styles.summary}>
        <RowContent
          icon={isNarrow ? undefined : STEP_ICONS[step]}
          tone={tone}
          title={t(`onboarding.setup.steps.${step}.title`)}
          subtitle={t(`onboarding.setup.steps.${step}.description`)}
          trailing={
            <Pill tone={tone} icon={icon} label={t(`onboarding.setup.status.${displayedStatus}`)} />
          }
        />
      </Touchable>
      {problem && <ProblemHelp problem={problem} />}
      {(isCurrent || problem) && (
        <Button
          variant={isCurrent ? 'primary' : 'secondary'}
          label={actionLabel}
          onPress={onOpen}
        />
      )}
      {problem === 'stillOff' && (
        <Button
          variant="text"
          label={t('onboarding.setup.openAppInfo')}
          onPress={() => openSystemScreen('appInfo')}
          style={styles.textButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target includes the card's padding.
  summary: { margin: -spacing.medium, padding: spacing.medium },
  textButton: { marginVertical: -spacing.small },
});
