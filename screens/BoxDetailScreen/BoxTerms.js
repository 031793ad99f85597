// A box's category and tags. Renders nothing when it has neither.
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { strings } from '../../locales';
import { selectTermsById } from '../../store';
import { getBoxTerms } from '../../utils/getBoxTerms';

export default function BoxTerms({ box }) {
  const { category, tags } = getBoxTerms(box, useSelector(selectTermsById));
  if (!category && tags.length === 0) return null;

  return (
    <Card title={strings.boxDetail.details}>
      {category && (
        <View style={styles.row}>
          <AppText color="mutedText">{strings.boxDetail.category}</AppText>
          <AppText style={styles.category}>{category.name}</AppText>
        </View>
      )}
      {tags.length > 0 && (
        <View style={styles.row}>
          <AppText color="mutedText">{strings.boxDetail.tags}</AppText>
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Badge key={tag.id} label={tag.name} dotColor={tag.color} />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  category: { flex: 1, minWidth: 0, textAlign: 'right' },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
});
