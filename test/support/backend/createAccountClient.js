// Calls the API as one signed-in account, to arrange and inspect server state.
import { randomUUID } from 'node:crypto';

import { sendRequest } from './sendRequest.js';

/** `account` holds at least `token`. Its properties are copied to the result. */
export function createAccountClient(baseUrl, account) {
  async function sendAuthorized(options) {
    const { status, body } = await sendRequest(baseUrl, { ...options, token: account.token });
    return { status, body };
  }

  const request = (method, path, body, headers) => sendAuthorized({ method, path, body, headers });

  async function requestOrThrow(method, path, body) {
    const response = await request(method, path, body);
    if (response.status !== 200) {
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  const pullChanges = (since = 0) => requestOrThrow('GET', `/sync?since=${since}`);
  const getBoxes = async () =>
    (await pullChanges()).boxes.sort((first, second) => first.number - second.number);
  const getBox = async (boxId) => (await getBoxes()).find((box) => box.id === boxId);

  async function createBox({ id = randomUUID(), name = 'Box', items = [], ...fields } = {}) {
    await requestOrThrow('POST', '/boxes', { id, name, ...fields });
    for (const item of items) {
      await requestOrThrow('POST', `/boxes/${id}/items`, { id: randomUUID(), quantity: 1, ...item });
    }
    return getBox(id);
  }

  /** `collection` is categories, locations or tags. Resolves to the id. */
  async function createTerm(collection, fields) {
    const id = randomUUID();
    await requestOrThrow('POST', `/${collection}`, { id, ...fields });
    return id;
  }

  const shareBox = (boxId, email, role) => requestOrThrow('POST', `/boxes/${boxId}/shares`, { email, role });

  const uploadFile = (path, { buffer, fileName, mimeType, ...fields }) =>
    sendAuthorized({ method: 'POST', path, body: fields, file: { buffer, fileName, mimeType } });

  return {
    ...account,
    request,
    requestOrThrow,
    pullChanges,
    getBoxes,
    getBox,
    createBox,
    createTerm,
    shareBox,
    uploadFile,
  };
}
