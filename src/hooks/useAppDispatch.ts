import { useDispatch } from 'react-redux';
import type { AppDispatch } from '../redux/AppStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
