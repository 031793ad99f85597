// Chooses between sheets and thermal rolls, and then the format of that kind.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionSheet from '../../components/ActionSheet';
import Chip from '../../components/Chip';
import ListRow from '../../components/ListRow';
import { DEFAULT_FORMAT_IDS, LABEL_FORMATS } from '../../constants/LabelFormats';
import { strings } from '../../locales';

const ICONS_BY_KIND = { sheet: 'grid-outline', thermal: 'receipt-outline' };

export default function FormatPicker({ format, onChange }) {
  const messages = strings.labels.options;
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const options = LABEL_FORMATS.filter(({ kind }) => kind === format.kind).map((option) => ({
    label: option.name,
    description: messages.formatDescription(option),
    isSelected: option === format,
    onPress: () => onChange(option.id),
  }));

  function selectKind(kind) {
    if (kind !== format.kind) onChange(DEFAULT_FORMAT_IDS[kind]);
  }

  return (
    <>
      <View role="radiogroup" aria-label={messages.kindGroup} style={styles.kinds}>
        {Object.entries(ICONS_BY_KIND).map(([kind, icon]) => (
          <Chip
            key={kind}
            role="radio"
            icon={icon}
            label={messages.kinds[kind]}
            isSelected={kind === format.kind}
            onPress={() => selectKind(kind)}
            style={styles.kind}
          />
        ))}
      </View>
      <ListRow
        accessibilityHint={messages.formatTitles[format.kind]}
        title={format.name}
        subtitle={messages.formatDescription(format)}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={messages.formatTitles[format.kind]}
        options={options}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  kind: { flexGrow: 1, justifyContent: 'center' },
});
