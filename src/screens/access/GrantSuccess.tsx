import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
import { SuccessIllustration } from '../../components/illustrations/SuccessIllustration';
import { Screen } from '../../components/Screen';
import type { GrantKind } from '../../domain/licence/getAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import { spacing } from '../../theme';
import { LicenceCard } from './LicenceCard';
import { useFinishAccess } from './useFinishAccess';

export function GrantSuccess({ kind }: { kind: GrantKind }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccess);
  const { isFareSet, openTabs } = useFinishAccess();
  const title = t(`access.success.title.${kind}`);

  useEffect(() => {
    // Access also shows this view while it is behind Free Day or Key Entry.
    if (!navigation.isFocused()) return;
    device.triggerHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [device, navigation, title]);

  const buttonLabel = t(isFareSet ? 'access.success.openHome' : 'access.success.setFare');
  return (
    <Screen footer={<Button label={buttonLabel} onPress={openTabs} />}>
      <View style={styles.content}>
        <SuccessIllustration />
        <CenteredHeading
          variant="title"
          title={title}
          message={t(isFareSet ? 'access.subtitle.withAccess' : 'access.success.fareMissing')}
        />
        {access.isGranted && <LicenceCard access={access} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.extraLarge },
});
