import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DirectionView } from '../../components/DirectionView';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import type { CrashReport } from '../../domain/crash/createCrashReport';
import { formatCrashReport } from '../../domain/crash/formatCrashReport';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { deleteCrashReport } from '../../redux/crashSlice';
import { radii, spacing } from '../../theme';

interface CrashReportCardProps {
  report: CrashReport;
  onSend: () => void;
}

/** The send button follows the report, so the driver passes all of it first. */
export function CrashReportCard({ report, onSend }: CrashReportCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Card>
      <RowContent
        icon="alert-outline"
        tone="warning"
        title={t('settings.support.crash.title')}
        subtitle={t('settings.support.crash.description')}
      />
      <DirectionView direction="ltr" style={styles.report}>
        <Text selectable variant="caption">
          {formatCrashReport(report)}
        </Text>
      </DirectionView>
      <Button label={t('settings.support.crash.send')} onPress={onSend} />
      <Button
        variant="text"
        label={t('settings.support.crash.delete')}
        onPress={() => dispatch(deleteCrashReport())}
        style={styles.textButton}
      />
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  report: { padding: spacing.medium, borderRadius: radii.control, backgroundColor: colors.fill },
  textButton: { marginVertical: -spacing.small },
}));
