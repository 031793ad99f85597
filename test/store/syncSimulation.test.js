// Property test: several devices run the real store and sync code against the real server, under faults.
// SYNC_SEED_COUNT sets the number of seeds, and SYNC_FIRST_SEED the first one.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { selectRejectedChanges } from '../../store/index.js';
import { createSimulation, INITIAL_USER_INDEXES } from './simulation/createSimulation.js';
import { DEVICE_ACTIONS } from './simulation/deviceActions.js';
import {
  assertConverged,
  assertNothingReturned,
  assertNoRegression,
  assertNothingLost,
  assertOnlyPermittedBoxes,
  assertRejectionsAreConflicts,
  listBoxes,
} from './simulation/invariants.js';
import { USER_ACTIONS } from './simulation/userActions.js';
import { setUpStoreTests } from './support/fixtures.js';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEP_COUNT = 80;

const ACTIONS = { ...USER_ACTIONS, ...DEVICE_ACTIONS };
const ACTION_WEIGHTS = {
  runSync: 6,
  runSyncWithFault: 6,
  updateBox: 5,
  addItem: 3,
  updateItem: 3,
  createBox: 2,
  toggleTrash: 2,
  shareBox: 2,
  crashDuringSync: 2,
  skewClock: 4,
  startDelayedPull: 3,
  startDelayedSync: 2,
};

const stepArbitrary = fc.noBias(
  fc.record({
    actionName: fc.oneof(
      ...Object.keys(ACTIONS).map((name) => ({
        arbitrary: fc.constant(name),
        weight: ACTION_WEIGHTS[name] ?? 1,
      })),
    ),
    deviceIndex: fc.nat(INITIAL_USER_INDEXES.length - 1),
    choice: fc.nat(9999),
  }),
);

// Every run starts with one box that all devices can edit.
const INITIAL_STEPS = [
  { actionName: 'createBox', deviceIndex: 0 },
  { actionName: 'runSync', deviceIndex: 0 },
  { actionName: 'shareBox', deviceIndex: 0, choice: 0 },
  { actionName: 'runSync', deviceIndex: 1 },
  { actionName: 'runSync', deviceIndex: 2 },
];

const { backend } = await setUpStoreTests();

async function runStep(simulation, { actionName, deviceIndex, choice }) {
  const device = simulation.devices[deviceIndex];
  const [previousAccount, previousBoxes] = [simulation.getAccount(device), listBoxes(device)];
  try {
    await ACTIONS[actionName](simulation, device, choice);
  } catch (error) {
    if (error.code !== 'storage_error') throw error;
  }
  assertOnlyPermittedBoxes(simulation, device, simulation.history.pastAndCurrentShares);
  const hasSameData =
    simulation.getAccount(device) === previousAccount && actionName !== 'switchUserAfterSignOut';
  if (hasSameData) assertNoRegression(simulation, device, previousBoxes);
}

// Signing in reloads the user's data from device storage, including work left behind by a 401.
async function syncEveryUserOnEveryDevice(simulation, inspectDevice) {
  for (const device of simulation.devices) {
    device.deviceStorage.failWriteAfter(Infinity);
    await DEVICE_ACTIONS.releaseResponses(simulation, device);
    for (const account of simulation.accounts) {
      await simulation.signInUser(device, account);
      assert.equal(await device.runSync(), true);
      await inspectDevice(device);
    }
  }
}

async function runSimulation(steps) {
  const simulation = await createSimulation(backend);
  for (const step of [...INITIAL_STEPS, ...steps]) await runStep(simulation, step);

  const rejectedChanges = [];
  await syncEveryUserOnEveryDevice(simulation, (device) => assertNothingReturned(simulation, device));
  await syncEveryUserOnEveryDevice(simulation, async (device) => {
    await assertConverged(simulation, device);
    assertOnlyPermittedBoxes(simulation, device, simulation.history.currentShares);
    assertRejectionsAreConflicts(simulation, device);
    rejectedChanges.push(...device.select(selectRejectedChanges));
  });
  await assertNothingLost(simulation, rejectedChanges);
}

test(`devices converge, and nothing is lost, resurrected or leaked (${SEED_COUNT} seeds)`, async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
    await runSimulation(fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })).catch((cause) => {
      throw new Error(`Simulation failed with seed ${seed}: ${cause.message}`, { cause });
    });
  }
});
