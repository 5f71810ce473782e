import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootStackParamList } from '../../navigation/routes';
import { CaptureTree } from './CaptureTree';
import { DeleteCaptureButton } from './DeleteCaptureButton';

export function CaptureDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { captureId } = useRoute<RouteProp<RootStackParamList, 'CaptureDetail'>>().params;
  const capture = useAppSelector(state =>
    state.capture.captures.find(({ id }) => id === captureId),
  );
  const isDeleted = capture === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('capture.detail.title')}
          trailing={capture && <DeleteCaptureButton capture={capture} />}
        />
      }
    >
      {capture && <CaptureTree capture={capture} />}
    </Screen>
  );
}
