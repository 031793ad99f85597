// The results of a query, grouped as Boxes, Items and Locations.
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { GUTTER } from '../../constants/Metrics';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { strings } from '../../locales';
import { selectTermsById } from '../../store';
import { buildSearchIndex } from '../../utils/search/buildSearchIndex';
import { describeSearchResult } from '../../utils/search/describeSearchResult';
import { searchInventory } from '../../utils/search/searchInventory';
import { parseQuery } from '../../utils/search/searchQuery';
import ResultRow from './ResultRow';

// A long group is collapsed, so that it does not push the next one out of reach.
const COLLAPSED_ROW_COUNTS = { boxes: 3, items: 6, locations: 3 };

function buildSections(results, expandedGroups) {
  return Object.entries(results)
    .filter(([, groupResults]) => groupResults.length > 0)
    .map(([group, groupResults]) => ({
      key: group,
      title: strings.search.groups[group],
      resultCount: groupResults.length,
      data: expandedGroups.includes(group)
        ? groupResults
        : groupResults.slice(0, COLLAPSED_ROW_COUNTS[group]),
    }));
}

function SearchResults({ boxes, text }) {
  const tabBarInset = useTabBarInset();
  const listRef = useRef(null);
  const termsById = useSelector(selectTermsById);
  const searchIndex = useMemo(() => buildSearchIndex(boxes, termsById), [boxes, termsById]);
  const query = useMemo(() => parseQuery(text), [text]);
  const results = useMemo(() => searchInventory(searchIndex, query), [searchIndex, query]);
  const [expansion, setExpansion] = useState({ query, groups: [] });
  const expandedGroups = expansion.query === query ? expansion.groups : [];
  const sections = buildSections(results, expandedGroups);
  const hasResults = sections.length > 0;

  useEffect(() => {
    if (hasResults) listRef.current.scrollToLocation({ sectionIndex: 0, itemIndex: 0, animated: false });
  }, [hasResults, query]);

  function renderRow({ item, index, section }) {
    return (
      <ResultRow
        {...describeSearchResult(section.key, item, query.tokens, termsById)}
        isFirst={index === 0}
        isLast={index === section.data.length - 1}
      />
    );
  }

  function renderSectionFooter({ section }) {
    if (section.data.length === section.resultCount) return null;
    return (
      <Button
        variant="plain"
        isCompact
        label={strings.search.formatShowAll(section.resultCount, section.title)}
        onPress={() => setExpansion({ query, groups: [...expandedGroups, section.key] })}
      />
    );
  }

  // Rows hold no state, so index keys let a keystroke update the mounted rows instead of replacing them.
  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={(result, index) => String(index)}
      renderItem={renderRow}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: tabBarInset + GUTTER }]}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          {...(query.tokens.length === 0 ? strings.search.prompt : strings.search.noResults)}
        />
      }
    />
  );
}

function renderSectionHeader({ section }) {
  return (
    <AppText role="heading" aria-level={2} variant="groupCaption" color="mutedText" style={styles.heading}>
      {section.title}
    </AppText>
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  heading: { paddingHorizontal: 2, paddingTop: 16, paddingBottom: 8 },
});
