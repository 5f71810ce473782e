import type { FakeServices } from '../../services/createFakeServices';
import type { ScreenState } from '../ScreenState';
import { ONBOARDING_DRIVER } from './access';

const ENTRY_LABELS = { trial: 'access.trial.submit', key: 'access.link.key' } as const;

export interface GrantFormInput {
  name?: string;
  text: string;
  isSubmitted?: boolean;
  /** Runs once the form is open. */
  changeServices?: (services: FakeServices) => unknown;
}

/** The states that Free Day and Key Entry have in common. */
export function listCommonInputs(text: string): GrantFormInput[] {
  return [
    { text: '', isSubmitted: false },
    { name: 'filled', text, isSubmitted: false },
    { name: 'sending', text, changeServices: ({ server }) => (server.mode = 'slow') },
    {
      name: 'too-many-tries',
      text,
      changeServices: ({ server }) => (server.mode = 'rate_limited'),
    },
    { name: 'unreachable', text, changeServices: ({ network }) => network.setOnline(false) },
    { name: 'success', text },
  ];
}

export function createGrantFormState(
  kind: keyof typeof ENTRY_LABELS,
  { name, text, isSubmitted = true, changeServices }: GrantFormInput,
): ScreenState {
  return {
    name,
    driver: ONBOARDING_DRIVER,
    act: async ({ services, press, typeText, t }) => {
      await press(t(ENTRY_LABELS[kind]));
      changeServices?.(services);
      if (text !== '') await typeText(t(`access.${kind}.label`), text);
      if (isSubmitted) await press(t(`access.${kind}.submit`));
    },
  };
}
