import { useEffect } from 'react';
import { loadCaptures, type CaptureState } from '../redux/captureSlice';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

/** Reads the capture files on mount, because the store does not load them at start. */
export function useCaptureState(): CaptureState {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadCaptures()), [dispatch]);
  return useAppSelector(state => state.capture);
}
