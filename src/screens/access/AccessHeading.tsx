import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { TitleHeader } from '../../components/TitleHeader';
import type { Access, AccessState } from '../../domain/licence/getAccess';
import type { Tone } from '../../theme';

const STATE_PILLS: Record<AccessState, { tone: Tone; icon: IconName }> = {
  none: { tone: 'neutral', icon: 'lock-outline' },
  active: { tone: 'success', icon: 'check' },
  ending_soon: { tone: 'warning', icon: 'clock-outline' },
  grace: { tone: 'warning', icon: 'timer-sand' },
  expired: { tone: 'danger', icon: 'close' },
  revoked: { tone: 'danger', icon: 'cancel' },
};

interface AccessHeadingProps {
  access: Access;
  isTrialFirst: boolean;
}

export function AccessHeading({ access, isTrialFirst }: AccessHeadingProps): ReactElement {
  const { t } = useTranslation();

  function getSubtitle(): string {
    if (isTrialFirst) return t('access.subtitle.trialAvailable');
    if (access.state === 'ending_soon') return t('access.subtitle.endingSoon');
    return t(access.isGranted ? 'access.subtitle.withAccess' : 'access.subtitle.withoutAccess');
  }

  return (
    <TitleHeader
      title={t(access.isGranted ? 'access.title.withAccess' : 'access.title.withoutAccess')}
      subtitle={getSubtitle()}
      trailing={<Pill {...STATE_PILLS[access.state]} label={t(`access.state.${access.state}`)} />}
    />
  );
}
