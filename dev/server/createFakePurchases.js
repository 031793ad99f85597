// A purchase verifier that grants Pro for the receipt of the app's fake billing.

export function createFakePurchases() {
  return {
    async verifyReceipt({ receipt }) {
      return { isPro: receipt === 'dev-receipt' };
    },
  };
}
