import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { dismissCaptureResult, isCaptureActive, setCaptureStatus } from '../../redux/captureSlice';
import { selectStepStatuses } from '../../redux/selectors/setupSelectors';
import { CaptureList } from './CaptureList';
import { CaptureProgress } from './CaptureProgress';

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const status = useAppSelector(state => state.capture.status);
  const canReadScreens = useAppSelector(
    state => selectStepStatuses(state).accessibility === 'done',
  );
  const isActive = isCaptureActive(status);

  // Not on unmount: Android can destroy the Activity before the driver has seen the result.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(dismissCaptureResult())),
    [navigation, dispatch],
  );

  return (
    <Screen
      header={<BackHeader title={t('capture.title')} />}
      footer={
        isActive ? (
          <Button
            variant="secondary"
            label={t('capture.stop')}
            onPress={() => dispatch(setCaptureStatus('idle'))}
          />
        ) : (
          <Button
            label={t('capture.start')}
            isDisabled={!canReadScreens}
            onPress={() => dispatch(setCaptureStatus('armed'))}
          />
        )
      }
    >
      {canReadScreens ? (
        <CaptureProgress status={status} />
      ) : (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t('capture.serviceOff.title')}
          message={t('capture.serviceOff.body')}
          action={{
            label: t('capture.serviceOff.action'),
            onPress: () => navigation.navigate('Setup', undefined, { pop: true }),
          }}
        />
      )}
      <CaptureList />
      <Banner icon="shield-lock-outline" message={t('capture.privacyNote')} />
    </Screen>
  );
}
