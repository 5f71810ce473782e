import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionTitle variant="overline" title={title} />
      <RowGroup variant="plain">{children}</RowGroup>
      <Divider />
    </View>
  );
}
