// The state and actions of the Upgrade screen.
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../contexts/ServicesContext';
import { strings } from '../locales';
import { purchasePro, restorePro } from '../store/purchaseThunks';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useAsyncAction } from './useAsyncAction';

// An unreachable store may respond later, and its own dialog shows the price.
const STATUS_WITHOUT_PRICE = { isAvailable: true, price: null };

/** `billingStatus` is null until `billing.getStatus()` has settled. */
export function useProPurchase() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const [billingStatus, setBillingStatus] = useState(null);
  const [errorMessage, setErrorMessage] = useState();

  useEffect(() => {
    billing.getStatus().then(setBillingStatus, () => setBillingStatus(STATUS_WITHOUT_PRICE));
  }, [billing]);

  const [runThunk, isBusy] = useAsyncAction(
    async (thunk) => {
      setErrorMessage(undefined);
      await dispatch(thunk);
    },
    (error) => setErrorMessage(strings.pro.purchase.failures[error.code] ?? getErrorMessage(error)),
  );

  return {
    billingStatus,
    isBusy,
    errorMessage,
    startPurchase: () => runThunk(purchasePro()),
    startRestore: () => runThunk(restorePro()),
  };
}
