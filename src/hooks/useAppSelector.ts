import { useSelector } from 'react-redux';
import type { RootState } from '../redux/AppStore';

export const useAppSelector = useSelector.withTypes<RootState>();
