// Three users on three devices, with a history of what they wrote and what the server applied.
import { createSession } from '../../../server/accounts/sessions.js';
import { ApiError } from '../../../services/ApiError.js';
import { selectUser, startSession } from '../../../store/index.js';
import { createTestDevice } from '../support/createTestDevice.js';

const USER_COUNT = 3;
// The first user starts on two devices, and the third on none.
export const INITIAL_USER_INDEXES = [0, 0, 1];

function recordAppliedRequest(history, { method, url, data }) {
  const pathId = url.split('/').at(-1);
  if (method === 'DELETE') history.deletedIds.add(pathId);
  if (method === 'POST' && data) history.appliedCreationIds.add(data.id ?? data.get('id'));
  if (method === 'PATCH') {
    for (const value of Object.values(data)) history.appliedValues.add(value);
  }
}

// Each request consumes one entry of `device.faults`.
function createInterceptor(device, history) {
  return async (request, sendRequest) => {
    const fault = device.faults.shift();
    if (fault === 'dropRequest') throw new ApiError('network_error', 'Injected request loss');
    if (fault === 'captivePortal') return {};
    const body = await sendRequest();
    recordAppliedRequest(history, request);
    if (fault === 'dropResponse') throw new ApiError('timeout', 'Injected response loss');
    return body;
  };
}

export async function createSimulation(backend) {
  const history = {
    // By id: { boxId, userId } for each box, item and photo whose save succeeded on a device.
    creations: new Map(),
    // Each field update that was saved on a device: { recordId, field, value, previousValue }.
    updates: [],
    discardedChanges: [],
    appliedCreationIds: new Set(),
    appliedValues: new Set(),
    deletedIds: new Set(),
    // Keys are `${boxId}:${userId}`.
    currentShares: new Set(),
    pastAndCurrentShares: new Set(),
  };
  const accounts = await Promise.all(Array.from({ length: USER_COUNT }, () => backend.createAccount()));
  const devices = await Promise.all(INITIAL_USER_INDEXES.map(() => createTestDevice(backend.directUrl)));
  let valueCount = 0;

  async function signInUser(device, { user }) {
    device.token = createSession(backend.db, user.id, Date.now());
    await device.dispatch(startSession({ token: device.token, user }));
  }

  for (const [index, device] of devices.entries()) {
    Object.assign(device, {
      faults: [],
      heldSyncs: [],
      heldPulls: [],
      interceptRequest: createInterceptor(device, history),
    });
    await signInUser(device, accounts[INITIAL_USER_INDEXES[index]]);
  }

  return {
    db: backend.db,
    accounts,
    devices,
    history,
    signInUser,
    getAccount: (device) => accounts.find(({ user }) => user.id === device.select(selectUser).id),

    createUniqueValue() {
      valueCount += 1;
      return `Value ${valueCount}`;
    },
  };
}
