import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { RequestFailure } from '../../api/createLicenceApi';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import type { AppThunk } from '../../redux/AppStore';
import type { GrantOutcome } from '../../redux/licenceThunks';
import { useHasNewGrant } from './useHasNewGrant';

type FormKind = 'trial' | 'key';

type FormStatus<InputError, Refusal> =
  | { name: 'editing' | 'sending' | 'granted' }
  | { name: 'invalid'; error: InputError }
  | { name: 'refused'; refusal: Refusal | 'expired' }
  | { name: 'failed'; failure: RequestFailure };

export interface GrantForm<InputError, Refusal> {
  kind: FormKind;
  text: string;
  status: FormStatus<InputError, Refusal>;
  changeText: (text: string) => void;
  submitText: () => void;
}

function isRequestFailure(outcome: unknown): outcome is RequestFailure {
  return outcome === 'unreachable' || outcome === 'rate_limited';
}

function toFormStatus<Refusal>(outcome: GrantOutcome<Refusal>): FormStatus<never, Refusal> {
  if (outcome === 'granted') return { name: 'granted' };
  return isRequestFailure(outcome)
    ? { name: 'failed', failure: outcome }
    : { name: 'refused', refusal: outcome };
}

/** A one-field form that asks the server for access. The text stays after any failure. */
export function useGrantForm<InputError, Refusal>(
  kind: FormKind,
  parseText: (text: string) => { value: string } | { error: InputError },
  requestAccess: (value: string) => AppThunk<Promise<GrantOutcome<Refusal>>>,
): GrantForm<InputError, Refusal> {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const hasNewGrant = useHasNewGrant(kind);
  const [text, setText] = useState('');
  const [status, setStatus] = useState<FormStatus<InputError, Refusal>>({ name: 'editing' });

  function changeText(nextText: string): void {
    if (status.name === 'sending') return;
    setText(nextText);
    setStatus({ name: 'editing' });
  }

  async function submitText(): Promise<void> {
    if (status.name === 'sending') return;
    const input = parseText(text);
    if ('error' in input) {
      device.triggerHaptic('error');
      setStatus({ name: 'invalid', error: input.error });
      return;
    }
    Keyboard.dismiss();
    setStatus({ name: 'sending' });
    const outcome = await dispatch(requestAccess(input.value));
    if (outcome !== 'granted') device.triggerHaptic('error');
    setStatus(toFormStatus(outcome));
  }

  // The check that follows a failed request can find that it succeeded.
  const isRecovered = status.name === 'failed' && hasNewGrant;
  return {
    kind,
    text,
    status: isRecovered ? { name: 'granted' } : status,
    changeText,
    submitText: () => void submitText(),
  };
}
