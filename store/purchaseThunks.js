// Buying and restoring Pro. The app store issues a receipt, and only the server grants Pro for it.
import { ApiError } from '../services/ApiError.js';
import { requestApi } from './requests.js';
import { updateUser } from './sessionThunks.js';

// The health check prevents a charge while the server is unreachable.
async function requestReceipt(dispatch, callBilling) {
  await dispatch(requestApi({ method: 'GET', url: '/health' }));
  try {
    const purchase = await callBilling();
    return purchase?.receipt;
  } catch (cause) {
    throw new ApiError('billing_failed', `Store billing failed: ${cause.message}`, { cause });
  }
}

async function submitReceipt(dispatch, receipt) {
  try {
    const { user } = await dispatch(requestApi({ method: 'POST', url: '/purchases', data: { receipt } }));
    await dispatch(updateUser(user));
  } catch (cause) {
    if (cause.code === 'purchase_rejected') throw cause;
    throw new ApiError('purchase_unconfirmed', `Submitting the receipt failed with ${cause.code}`, { cause });
  }
}

/** Resolves with no change if the user cancels in the store's dialog. */
export function purchasePro() {
  return async (dispatch, getState, { billing }) => {
    const receipt = await requestReceipt(dispatch, () => billing.purchase());
    if (receipt) await submitReceipt(dispatch, receipt);
  };
}

export function restorePro() {
  return async (dispatch, getState, { billing }) => {
    const receipt = await requestReceipt(dispatch, () => billing.restore());
    if (!receipt) throw new ApiError('purchase_not_found', 'The store account has no purchase to restore');
    await submitReceipt(dispatch, receipt);
  };
}
