import { isRuleComplete } from '../../domain/rule/Rule';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { updateSettings } from '../../redux/settingsSlice';

/** `openTabs` ends any onboarding, and opens Rules if no fare is set, else Home. */
export function useFinishAccess(): { isFareSet: boolean; openTabs: () => void } {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFareSet = useAppSelector(state => isRuleComplete(state.rule));

  function openTabs(): void {
    dispatch(updateSettings({ onboardingCompleted: true }));
    const params = { screen: isFareSet ? 'Home' : 'Rules' };
    navigation.reset({ index: 0, routes: [{ name: 'Tabs', params }] });
  }

  return { isFareSet, openTabs };
}
