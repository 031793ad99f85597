// The title of the Boxes tab, with the offline badge and the buttons to print labels and to add a box.
import { router } from 'expo-router';
import { memo } from 'react';

import IconButton from '../../components/IconButton';
import OfflineIndicator from '../../components/OfflineIndicator';
import TabHeader from '../../components/TabHeader';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';

function BoxListHeader({ hasBoxes }) {
  const palette = usePalette();

  return (
    <TabHeader title={strings.common.tabs.index}>
      <OfflineIndicator />
      {hasBoxes && (
        <IconButton
          icon="print-outline"
          size={22}
          color="accentText"
          label={strings.boxList.printLabels}
          onPress={() => router.navigate('/labels')}
          style={{ backgroundColor: palette.accentTint }}
        />
      )}
      <IconButton
        icon="add"
        size={28}
        color="onFill"
        label={strings.boxList.addBox}
        onPress={() => router.navigate('/box/new')}
        style={{ backgroundColor: palette.accentFill }}
      />
    </TabHeader>
  );
}

export default memo(BoxListHeader);
