// What happens to a simulated device: syncs, network and storage faults, restarts and account switches.
import { millisecondsInDay } from 'date-fns/constants';

import { deleteSession } from '../../../server/accounts/sessions.js';
import { pullChanges, signOut } from '../../../store/index.js';
import { selectChanges } from '../../../store/slices/queueSlice.js';
import { holdNextResponse } from '../support/fixtures.js';
import { assertNothingReturned, assertOnlyPermittedBoxes } from './invariants.js';
import { pickElement } from './userActions.js';

const FAULTS = ['dropRequest', 'dropResponse', 'captivePortal'];
const CLOCK_SKEWS_MS = [-365 * millisecondsInDay, -60_000, 0, 60_000, 365 * millisecondsInDay];

async function startHeldOperation(device, startOperation) {
  const heldResponse = holdNextResponse(device);
  // A restart or a storage failure may end the operation, as it may on a real device.
  const operation = startOperation().catch(() => {});
  return { operation, releaseResponse: await heldResponse };
}

// Delivers the held responses, newest first.
async function finishOperations(heldOperations) {
  for (const { releaseResponse, operation } of heldOperations.splice(0).reverse()) {
    releaseResponse();
    await operation;
  }
}

export const DEVICE_ACTIONS = {
  async runSync(simulation, device) {
    await finishOperations(device.heldSyncs);
    if (!(await device.runSync())) return;
    assertOnlyPermittedBoxes(simulation, device, simulation.history.currentShares);
    assertNothingReturned(simulation, device);
  },

  // One request fails, and in half of the cases so does the pull that follows it.
  async runSyncWithFault(simulation, device, choice) {
    await finishOperations(device.heldSyncs);
    const faults = Array(1 + (choice % 2)).fill(pickElement(FAULTS, choice));
    device.faults = [...Array(choice % 5).fill('none'), ...faults];
    await device.runSync();
    device.faults = [];
  },

  async startDelayedSync(simulation, device) {
    await finishOperations(device.heldSyncs);
    device.heldSyncs.push(await startHeldOperation(device, () => device.runSync()));
  },

  async startDelayedPull(simulation, device) {
    device.heldPulls.push(await startHeldOperation(device, () => device.dispatch(pullChanges())));
  },

  async releaseResponses(simulation, device) {
    await finishOperations(device.heldPulls);
    await finishOperations(device.heldSyncs);
  },

  skewClock(simulation, device, choice) {
    device.clock.skewMs = pickElement(CLOCK_SKEWS_MS, choice);
  },

  failStorage: (simulation, device, choice) => device.deviceStorage.failWriteAfter(choice % 5),

  restartApp: (simulation, device) => device.restartApp(),

  async crashDuringSync(simulation, device, choice) {
    await finishOperations(device.heldSyncs);
    device.deviceStorage.failWriteAfter(choice % 7);
    await device.runSync();
    device.deviceStorage.failWriteAfter(Infinity);
    await device.restartApp();
  },

  async switchUserAfterExpiry(simulation, device, choice) {
    await finishOperations(device.heldSyncs);
    deleteSession(simulation.db, device.token);
    await device.runSync();
    device.deviceStorage.failWriteAfter(Infinity);
    await simulation.signInUser(device, pickElement(simulation.accounts, choice));
  },

  // The user confirms the loss of pending changes. Held responses arrive during the next user's session.
  async switchUserAfterSignOut(simulation, device, choice) {
    simulation.history.discardedChanges.push(...device.select(selectChanges));
    device.deviceStorage.failWriteAfter(Infinity);
    await device.dispatch(signOut());
    await simulation.signInUser(device, pickElement(simulation.accounts, choice));
  },
};
