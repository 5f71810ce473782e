import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { OUTCOME_STYLES, type DisplayedResult } from '../../components/offer/displayedOutcome';
import type { Reason } from '../../domain/offer/Offer';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The screen on which the driver can fix each reason. */
const FIX_SCREENS: Record<Reason, 'Rules' | 'Home' | 'Access' | 'Capture' | 'Support'> = {
  fare_below_min: 'Rules',
  fare_out_of_range: 'Rules',
  pickup_too_far: 'Rules',
  app_disabled: 'Home',
  paused: 'Home',
  no_licence: 'Access',
  parse_error: 'Capture',
  tap_failed: 'Support',
};

export function ResultBanner({ outcome, reason }: DisplayedResult): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (reason === null) {
    const message = t(outcome === 'pending' ? 'history.detail.pending' : 'history.detail.accepted');
    return <Banner {...OUTCOME_STYLES[outcome]} message={message} />;
  }

  const screen = FIX_SCREENS[reason];
  function openFixScreen(): void {
    if (screen === 'Rules' || screen === 'Home') navigation.popTo('Tabs', { screen });
    else navigation.navigate(screen);
  }
  return (
    <Banner
      icon="information-outline"
      tone={outcome === 'failed' ? 'danger' : 'warning'}
      title={t(`offer.reason.${reason}`)}
      message={t(`history.detail.explanation.${reason}`)}
      action={{ label: t(`history.detail.action.${screen}`), onPress: openFixScreen }}
    />
  );
}
