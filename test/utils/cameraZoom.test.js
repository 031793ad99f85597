// The zoom values, checked against the formulas in expo-camera's native sources.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clampMagnification, getCameraZoom } from '../../utils/labelScan/cameraZoom.js';

test('2.5× is between 1.7× and 3× on iOS devices with a maximum factor of 16 to 190', () => {
  for (const maxZoomFactor of [16, 190]) {
    const magnification = maxZoomFactor ** getCameraZoom(2.5, 'ios');
    assert.ok(magnification > 1.7 && magnification < 3, `magnification is ${magnification}`);
  }
});

test('2.5× is exact on an Android device with a maximum ratio of 8', () => {
  assert.equal(8 * getCameraZoom(2.5, 'android'), 2.5);
});

test('any pinch gives a zoom from 0 to 1', () => {
  for (const platform of ['ios', 'android']) {
    assert.equal(getCameraZoom(clampMagnification(0.1), platform), 0);
    assert.ok(getCameraZoom(clampMagnification(1000), platform) <= 1);
  }
});
