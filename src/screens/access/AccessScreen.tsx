import { useEffect, type ReactElement } from 'react';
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
  const hasUsedTrial = useAppSelector(state => state.licence.hasUsedTrial);
  const isOnboarding = useAppSelector(state => !state.settings.onboardingCompleted);
  const hasNewSubscription = useHasNewGrant('subscription');
  const storeActions = useStoreActions();
  const { openTabs } = useFinishAccess();

  // Support may have changed a key, or the driver a subscription, since the last periodic check.
  useEffect(() => {
    void dispatch(checkLicence());
    void dispatch(syncPurchases());
  }, [dispatch]);

  if (hasNewSubscription || storeActions.lastResult?.outcome === 'restored') {
    return <GrantSuccess kind="subscription" />;
  }

  const isTrialOffered = !access.isGranted && !hasUsedTrial;
  return (
    <Screen
      header={isOnboarding ? <OnboardingProgress step="Access" /> : <BackHeader />}
      footer={
        isOnboarding &&
        access.isGranted && <Button label={t('common.continue')} onPress={openTabs} />
      }
    >
      <AccessHeading access={access} isTrialOffered={isTrialOffered} />
      <OfflineRow />
      {access.isGranted && <LicenceCard access={access} />}
      <LicenceBanner access={access} />
      {isTrialOffered && <TrialOfferCard />}
      <SubscriptionSection access={access} isTrialOffered={isTrialOffered} actions={storeActions} />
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
