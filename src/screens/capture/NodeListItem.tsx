import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { NodeRow } from '../../domain/capture/listNodeRows';
import { createUseStyles } from '../../hooks/createUseStyles';
import { borderWidths, spacing } from '../../theme';

/** A tree can be 64 levels deep, and more indentation would leave no width for the text. */
const MAX_INDENT_COUNT = 10;

interface NodeListItemProps {
  row: NodeRow;
  isAcceptControl: boolean;
}

export const NodeListItem = memo(function NodeListItem({
  row: { node, ancestorCount },
  isAcceptControl,
}: NodeListItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shortClassName = node.className?.split('.').pop() ?? 'View';
  const shortViewId = node.viewId?.split('/').pop();
  const label = [node.text, node.contentDescription].filter(Boolean).join('\n');
  return (
    <View accessible testID="node-row" style={styles.row}>
      {Array.from({ length: Math.min(ancestorCount, MAX_INDENT_COUNT) }, (_, index) => (
        <View key={index} style={styles.indent} />
      ))}
      <View style={styles.content}>
        <View style={styles.attributes}>
          <Text variant="caption" color="secondaryText">
            {shortViewId ? `${shortClassName} #${shortViewId}` : shortClassName}
          </Text>
          {node.clickable && <Pill tone="accent" label={t('capture.detail.node.clickable')} />}
          {node.enabled === false && <Pill label={t('capture.detail.node.disabled')} />}
          {node.visible === false && <Pill label={t('capture.detail.node.hidden')} />}
          {isAcceptControl && (
            <Pill tone="success" icon="check" label={t('capture.detail.fields.acceptControl')} />
          )}
        </View>
        {label !== '' && (
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  indent: {
    width: borderWidths.regular,
    marginEnd: spacing.medium,
    backgroundColor: colors.outline,
  },
  content: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.extraSmall },
  // The driver app's language can differ from the interface language.
  label: { writingDirection: 'auto' },
  attributes: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
}));
