// The store billing interface. This implementation is for builds that include no store billing.
//
//   getStatus() resolves to { isAvailable, price }, where `price` is the store's localized text.
//   purchase()  resolves to { receipt }, or to null if the user cancels.
//   restore()   resolves to { receipt }, or to null if the store account has no purchase.
async function rejectAsUnavailable() {
  throw Object.assign(new Error('this build has no store billing'), { code: 'billing_unavailable' });
}

export const unavailableBilling = {
  getStatus: async () => ({ isAvailable: false, price: null }),
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
