import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { showToast } from '../../components/showToast';
import { isRuleComplete } from '../../domain/rule/Rule';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { RuleEditor, type RuleDraft } from './RuleEditor';

export interface RuleEditing {
  editor: RuleEditor;
  draft: RuleDraft;
}

/** Leaving the screen finishes typing. Going to the background interrupts it. */
export function useRuleEditor(): RuleEditing {
  const { t } = useTranslation();
  const store = useAppStore();
  const services = useServices();
  const [editor] = useState(() => new RuleEditor(store, services));
  const draft = useSyncExternalStore(editor.addListener, editor.getDraft);

  // Further keystrokes must not be appended to the restored value.
  useEffect(() => {
    if (draft.phase === 'interrupted') Keyboard.dismiss();
  }, [draft.phase]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background') editor.interruptTyping();
      });
      return () => {
        subscription.remove();
        const wasTyping = editor.getDraft().phase === 'typing';
        editor.finishTyping();
        const isInvalid = editor.getDraft().phase === 'invalid';
        editor.resetForm('clean');
        Keyboard.dismiss();
        // Home's banner already reports an incomplete rule.
        if (!isRuleComplete(store.getState().rule)) return;
        if (isInvalid) showToast('error', t('rules.toast.discarded'));
        else if (wasTyping) showToast('success', t('rules.toast.saved'));
      };
    }, [editor, store, t]),
  );

  return { editor, draft };
}
