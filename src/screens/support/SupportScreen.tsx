import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import type { CrashReport } from '../../domain/crash/createCrashReport';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { openSupportChat } from '../../redux/supportThunks';
import { spacing } from '../../theme';
import { CrashReportCard } from './CrashReportCard';
import { SupportIdCard } from './SupportIdCard';
import { TroubleshootingLinks } from './TroubleshootingLinks';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const report = useAppSelector(state => state.crash.report);
  const onboardingCompleted = useAppSelector(state => state.settings.onboardingCompleted);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openChat(attachedReport?: CrashReport): void {
    setHasOpenFailed(false);
    dispatch(openSupportChat(attachedReport)).catch(() => setHasOpenFailed(true));
  }

  return (
    <Screen
      header={<BackHeader title={t('settings.support.title')} />}
      footer={
        <View style={styles.footer}>
          {hasOpenFailed && <FieldError message={t('settings.support.openFailed')} />}
          <Button
            variant={report ? 'secondary' : 'primary'}
            icon="message-text-outline"
            label={t(report ? 'settings.support.crash.skip' : 'settings.support.openChat')}
            onPress={() => openChat()}
          />
        </View>
      }
    >
      <TitleHeader
        title={t('settings.support.headline')}
        subtitle={t('settings.support.introduction')}
      />
      <SupportIdCard />
      {report && <CrashReportCard report={report} onSend={() => openChat(report)} />}
      {onboardingCompleted && <TroubleshootingLinks />}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.medium } });
