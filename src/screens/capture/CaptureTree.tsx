import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorIllustration } from '../../components/illustrations/ErrorIllustration';
import { Pill } from '../../components/Pill';
import { RowContent } from '../../components/RowContent';
import type { Capture } from '../../domain/capture/Capture';
import { inspectCapture } from '../../domain/capture/inspectCapture';
import { spacing } from '../../theme';
import { CaptureSummary } from './CaptureSummary';
import { NodeListItem } from './NodeListItem';
import { ParseResult } from './ParseResult';

const INITIAL_ROW_COUNT = 20;

/** What was parsed from a capture, above its virtualised node tree. */
export function CaptureTree({ capture }: { capture: Capture }): ReactElement {
  const { t } = useTranslation();
  const inspection = useMemo(() => inspectCapture(capture), [capture]);
  if (!inspection) {
    return (
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('capture.detail.unreadable.title')}
        message={t('capture.detail.unreadable.body')}
      />
    );
  }

  const { screen, nodeRows } = inspection;
  const acceptPathKey = screen.kind === 'offer' ? screen.acceptControl?.nodePath.join('.') : null;
  return (
    <FlatList
      data={nodeRows}
      keyExtractor={row => row.pathKey}
      renderItem={({ item }) => (
        <NodeListItem row={item} isAcceptControl={item.pathKey === acceptPathKey} />
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <CaptureSummary capture={capture} />
          <ParseResult inspection={inspection} />
          <RowContent
            title={t('capture.detail.structure')}
            trailing={<Pill label={t('capture.detail.nodeCount', { count: nodeRows.length })} />}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.large, paddingBottom: spacing.huge },
  header: { gap: spacing.medium, paddingVertical: spacing.small },
});
