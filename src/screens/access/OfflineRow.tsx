import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflinePill } from '../../components/OfflinePill';
import { useAppSelector } from '../../hooks/useAppSelector';

/** The offline pill on a line of its own, which takes no space while the phone is online. */
export function OfflineRow({ isCentered = false }: { isCentered?: boolean }): ReactElement | null {
  const isOnline = useAppSelector(state => state.device.isOnline);
  if (isOnline) return null;
  return (
    <View style={isCentered ? styles.center : styles.start}>
      <OfflinePill />
    </View>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
});
