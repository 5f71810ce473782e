import { useStore } from 'react-redux';
import type { AppStore } from '../redux/AppStore';

export const useAppStore = useStore.withTypes<AppStore>();
