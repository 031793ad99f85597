// The Search tab: one query over the local copy of every active box.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import TabHeader from '../../components/TabHeader';
import { GUTTER } from '../../constants/Metrics';
import { useActiveBoxes } from '../../hooks/useActiveBoxes';
import { strings } from '../../locales';
import SearchResults from './SearchResults';

export default function SearchScreen() {
  const [text, setText] = useState('');
  const boxes = useActiveBoxes();

  return (
    <ScreenContainer>
      <TabHeader title={strings.common.tabs.search} />
      <SearchField
        placeholder={strings.search.placeholder}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <SearchResults boxes={boxes} text={text} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 8 },
});
