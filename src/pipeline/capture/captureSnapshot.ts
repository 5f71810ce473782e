import { saveCapture } from '../../redux/captureSlice';
import type { ScreenEvent } from '../offers/ScreenEvent';
import type { PipelineContext } from '../PipelineContext';
import { parseSnapshot } from '../../domain/parsing/parseSnapshot';

/** Saves the snapshot if it is the one that the driver asked for. */
export function captureSnapshot(
  { store }: PipelineContext,
  { source, screen }: ScreenEvent,
  json: string,
): void {
  const { status } = store.getState().capture;
  const isRequested =
    (status === 'armed' && screen.kind === 'offer') ||
    (status === 'triggered' && parseSnapshot(json).windows.length > 0);
  if (isRequested) void store.dispatch(saveCapture(source, json));
}
