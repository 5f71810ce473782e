import { useEffect, useState } from 'react';
import type { Language } from '../../domain/settings/Settings';
import { useServices } from '../../hooks/useServices';

/** Checks again on each return to the app, since a voice is downloaded outside it. */
export function useIsVoiceMissing(language: Language): boolean {
  const { device, speech } = useServices();
  const [availability, setAvailability] = useState<Partial<Record<Language, boolean>>>({});

  useEffect(() => {
    async function checkVoice(): Promise<void> {
      const isAvailable = await speech.hasOfflineVoice(language).catch(() => false);
      setAvailability(previous => ({ ...previous, [language]: isAvailable }));
    }
    void checkVoice();
    return device.onForeground(() => void checkVoice());
  }, [device, speech, language]);

  return availability[language] === false;
}
