// Billing that sets a flag in place of charging. The development server accepts its receipt.
const PURCHASE = { receipt: 'dev-receipt' };

export function createFakeBilling() {
  let isPurchased = false;
  return {
    getStatus: async () => ({ isAvailable: true, price: '$9.99' }),
    purchase: async () => {
      isPurchased = true;
      return PURCHASE;
    },
    restore: async () => (isPurchased ? PURCHASE : null),
  };
}
