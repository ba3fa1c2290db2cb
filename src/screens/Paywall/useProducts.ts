import { useEffect, useState } from 'react';
import type { Product } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useDiaryState } from '../../store/DiaryContext';

const NO_PRODUCTS: readonly Product[] = [];

/** Loads the app store's products, and again on reconnect. Once loaded, none means that the store is unreachable. */
export function useProducts() {
  const { billing } = useServices();
  const isOnline = useDiaryState(state => state.isOnline);
  const [products, setProducts] = useState<readonly Product[] | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getProducts().then(
      loadedProducts => isCurrent && setProducts(loadedProducts),
      () => isCurrent && setProducts(previous => previous ?? NO_PRODUCTS),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, retryCount]);

  function retry() {
    setProducts(null);
    setRetryCount(count => count + 1);
  }

  return {
    products: products ?? NO_PRODUCTS,
    isLoading: products === null,
    retry,
  };
}
