// The config plugin that raises AsyncStorage's size limit on Android.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import withAsyncStorageSize from '../../plugins/withAsyncStorageSize.cjs';

test('the plugin replaces the size property and keeps the others', async () => {
  const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const sizeProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };
  const { mods } = withAsyncStorageSize({ name: 'Underlid', slug: 'underlid' });

  const { modResults } = await mods.android.gradleProperties({
    modRequest: {},
    modResults: [sizeProperty, otherProperty],
  });

  assert.deepEqual(modResults, [otherProperty, { ...sizeProperty, value: '512' }]);
});
