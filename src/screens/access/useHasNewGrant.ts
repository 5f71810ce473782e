import { useState } from 'react';
import type { GrantKind } from '../../domain/licence/getAccess';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccess } from '../../redux/selectors/statusSelectors';

/**
 * Whether access of this kind began or was extended since the screen opened. This also notices a
 * grant that a background check finds after its response was lost.
 */
export function useHasNewGrant(kind: GrantKind): boolean {
  const access = useAppSelector(selectAccess);
  const [initialExpiry] = useState(access.isGranted ? access.expiresAt : null);
  return access.kind === kind && access.isGranted && access.expiresAt !== initialExpiry;
}
