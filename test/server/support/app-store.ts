export const appStoreReceipt = async (signer, productId, fields) => ({
  store: 'app_store',
  productId,
  receipt: await signer.signTransaction({ productId, ...fields }),
});

/** Returns the status of the server's answer. */
export async function notifyAsAppStore(signer, server, type, transactionId) {
  const signedPayload = await signer.signNotification(type, { transaction: { transactionId } });
  const response = await fetch(`${server.url}/api/purchases/app-store-notifications`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ signedPayload }),
  });
  return response.status;
}
