import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { OnboardingProgress } from '../../components/OnboardingProgress';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { checkLicence } from '../../redux/licenceThunks';
import { selectPurchaseStatus } from '../../redux/purchaseSlice';
import { syncPurchases } from '../../redux/purchaseThunks';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import { AccessHeading } from './AccessHeading';
import { GrantSuccess } from './GrantSuccess';
import { LicenceBanner } from './LicenceBanner';
import { LicenceCard } from './LicenceCard';
import { OfflineRow } from './OfflineRow';
import { SubscriptionSection } from './SubscriptionSection';
import { TrialOfferCard } from './TrialOfferCard';
import { useFinishAccess } from './useFinishAccess';
import { useHasNewGrant } from './useHasNewGrant';
import { useStoreActions } from './useStoreActions';

export function AccessScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccess);
  const purchaseStatus = useAppSelector(selectPurchaseStatus);
  const hasUsedTrial = useAppSelector(state => state.licence.hasUsedTrial);
  const onboardingCompleted = useAppSelector(state => state.settings.onboardingCompleted);
  // Fixed at mount, so that the screen does not change while it slides away.
  const [isOnboarding] = useState(!onboardingCompleted);
  const hasNewSubscription = useHasNewGrant('subscription');
  const storeActions = useStoreActions();
  const { openTabs } = useFinishAccess();

  // Support may have changed a key, or the driver a subscription, since the last periodic check.
  useEffect(() => {
    void dispatch(checkLicence());
    void dispatch(syncPurchases());
  }, [dispatch]);

  if (access.isGranted) {
    const hasSubscribed = storeActions.lastResult?.outcome === 'subscribed';
    if (hasNewSubscription || hasSubscribed) return <GrantSuccess kind="subscription" />;
    if (isOnboarding) return <GrantSuccess kind={access.kind} />;
  }

  const isTrialAvailable = !access.isGranted && !hasUsedTrial;
  const isTrialFirst = isTrialAvailable && access.state === 'none' && purchaseStatus === 'none';
  return (
    <Screen header={isOnboarding ? <OnboardingProgress step="Access" /> : <BackHeader />}>
      <AccessHeading access={access} isTrialFirst={isTrialFirst} />
      <OfflineRow />
      {access.isGranted && <LicenceCard access={access} />}
      <LicenceBanner access={access} />
      {isTrialFirst && <TrialOfferCard />}
      <SubscriptionSection access={access} isTrialFirst={isTrialFirst} actions={storeActions} />
      {isTrialAvailable && !isTrialFirst && <TrialOfferCard />}
      <RowGroup>
        {hasUsedTrial && !access.isGranted && (
          <ListRow
            icon="gift-off-outline"
            title={t('access.trialOffer.usedTitle')}
            subtitle={t('access.trialOffer.usedMessage')}
          />
        )}
        <ListRow
          icon="key-outline"
          tone="accent"
          title={t('access.link.key')}
          subtitle={t('access.link.keyHint')}
          onPress={() => navigation.navigate('KeyEntry')}
        />
        <ListRow
          icon="message-text-outline"
          tone="success"
          title={t('access.link.help')}
          subtitle={t('access.action.support')}
          onPress={() => navigation.navigate('Support')}
        />
      </RowGroup>
      {isOnboarding && !access.isGranted && (
        <Button variant="text" label={t('access.action.notNow')} onPress={openTabs} />
      )}
    </Screen>
  );
}
