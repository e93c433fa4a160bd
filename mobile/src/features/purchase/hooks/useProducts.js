import { useCallback, useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useStoreRequest } from './useStoreRequest';

/** Loads the store's prices. `products` is empty unless `outcome` is 'success'. */
export function useProducts() {
  const { billing } = useServices();
  const { response, sendRequest } = useStoreRequest();
  const loadProducts = useCallback(() => {
    sendRequest(billing.getProducts);
  }, [billing, sendRequest]);
  useEffect(loadProducts, [loadProducts]);
  return { products: [], ...response, loadProducts };
}
