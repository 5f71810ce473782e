import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { ProductsResult } from '../../services/BillingService';

/** Asks the store for its prices, and again on reconnect. `result` is `null` while loading. */
export function useProducts(): { result: ProductsResult | null; reloadProducts: () => void } {
  const { billing } = useServices();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [result, setResult] = useState<ProductsResult | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const isLoaded = result?.status === 'success';

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    void billing.getProducts().then(nextResult => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [billing, isLoaded, isOnline, reloadCount]);

  function reloadProducts(): void {
    setResult(null);
    setReloadCount(reloadCount + 1);
  }

  return { result, reloadProducts };
}
