import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
  variant?: 'card' | 'plain';
}

/** Rows with a divider between each pair. */
export function RowGroup({ children, variant = 'card' }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return variant === 'card' ? <Card style={styles.card}>{rows}</Card> : <View>{rows}</View>;
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.extraSmall } });
