import { useEffect, useState } from 'react';

import { useActions, useServices } from '@/hooks/use-app';
import type { Product } from '@/lib/premium/plans';

type ProductsState = Product[] | 'loading' | 'unavailable';

/** Loads the products, and again on `reload` and when the phone goes offline or back online. */
export function useProducts(): { products: ProductsState; reload(): void } {
  const actions = useActions();
  const { connectivity } = useServices();
  const [products, setProducts] = useState<ProductsState>('loading');
  const [isOffline, setIsOffline] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => connectivity.onChange(setIsOffline), [connectivity]);

  useEffect(() => {
    let isCurrent = true;
    void actions.loadProducts().then((result) => {
      if (isCurrent) setProducts(result.ok ? result.value : 'unavailable');
    });
    return () => {
      isCurrent = false;
    };
  }, [actions, isOffline, reloadCount]);

  function reload(): void {
    setProducts('loading');
    setReloadCount(reloadCount + 1);
  }

  return { products, reload };
}
