import { updateSettings } from '../redux/settingsSlice';
import { useAppDispatch } from './useAppDispatch';
import { useServices } from './useServices';

/** Returns a function that resumes or pauses accepting, with haptic feedback. */
export function useSetRunning(): (running: boolean) => void {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  return running => {
    dispatch(updateSettings({ running }));
    device.triggerHaptic('selection');
  };
}
