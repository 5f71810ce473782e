import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { EmptyCaptureIllustration } from '../../components/illustrations/EmptyCaptureIllustration';
import { ErrorIllustration } from '../../components/illustrations/ErrorIllustration';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { RowGroup } from '../../components/RowGroup';
import { rowStyles } from '../../components/rowStyles';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCaptureState } from '../../hooks/useCaptureState';
import { loadCaptures } from '../../redux/captureSlice';
import { spacing } from '../../theme';
import { CaptureSummary } from './CaptureSummary';
import { DeleteCaptureButton } from './DeleteCaptureButton';

export function CaptureList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { loadState, captures } = useCaptureState();

  if (loadState === 'loading') return <LoadingIndicator />;
  if (loadState === 'failed') {
    return (
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('capture.loadFailed.title')}
        message={t('capture.loadFailed.body')}
        action={{ label: t('common.retry'), onPress: () => void dispatch(loadCaptures()) }}
      />
    );
  }
  if (captures.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyCaptureIllustration />}
        title={t('capture.empty.title')}
        message={t('capture.empty.body')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('capture.listTitle')} />
      <RowGroup>
        {captures.map(capture => (
          <View key={capture.id} style={styles.row}>
            <Touchable
              role="button"
              onPress={() => navigation.navigate('CaptureDetail', { captureId: capture.id })}
              style={[rowStyles.row, styles.fill]}
            >
              <CaptureSummary
                capture={capture}
                trailing={<Icon name="chevron-right" color="secondaryText" />}
              />
            </Touchable>
            <DeleteCaptureButton capture={capture} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.small },
  fill: { flex: 1 },
});
