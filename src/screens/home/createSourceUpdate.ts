import type { Source } from '../../domain/offer/Offer';
import type { SettingsUpdate } from '../../redux/settingsSlice';

export function createSourceUpdate(source: Source, isEnabled: boolean): SettingsUpdate {
  return source === 'A' ? { appAEnabled: isEnabled } : { appBEnabled: isEnabled };
}
