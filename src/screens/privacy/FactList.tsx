import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing, type Tone } from '../../theme';

interface Fact {
  icon: IconName;
  title: string;
  body: string;
}

interface FactListProps {
  title?: string;
  tone: Tone;
  facts: Fact[];
}

export function FactList({ title, tone, facts }: FactListProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <RowGroup>
        {facts.map(fact => (
          <View key={fact.title} accessible style={styles.row}>
            <IconTile icon={fact.icon} tone={tone} />
            <View style={styles.texts}>
              <Text variant="subheading">{fact.title}</Text>
              <Text variant="bodySmall" color="secondaryText">
                {fact.body}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginBottom: spacing.extraSmall },
  row: { flexDirection: 'row', gap: spacing.medium, paddingVertical: spacing.medium },
  texts: { flex: 1, marginTop: -spacing.tiny },
});
