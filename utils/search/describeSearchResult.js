// Converts a search result to the props of its row: `{ href, boxNumber?, title, trailingText?, subtitle, excerpt? }`.
import { strings } from '../../locales/index.js';
import { getBoxTerms } from '../getBoxTerms.js';
import { joinDetails } from '../joinDetails.js';
import { getMatchExcerpt } from './getMatchExcerpt.js';

function describeBox(box, tokens, termsById) {
  const { category, location, tags } = getBoxTerms(box, termsById);
  const hiddenTexts = [category?.name, ...tags.map((tag) => tag.name), box.notes];
  return {
    href: `/box/${box.id}`,
    boxNumber: box.number,
    title: box.name,
    subtitle: joinDetails(location?.name, strings.common.formatItemCount(box.items.length)),
    excerpt: getMatchExcerpt(tokens, joinDetails(box.name, location?.name), hiddenTexts),
  };
}

function describeItem({ item, box }, tokens, termsById) {
  return {
    href: `/box/${box.id}`,
    boxNumber: box.number,
    title: item.name,
    trailingText: item.quantity > 1 ? strings.common.formatQuantity(item.quantity) : undefined,
    subtitle: joinDetails(termsById[box.locationId]?.name, box.name),
    excerpt: getMatchExcerpt(tokens, item.name, [item.note]),
  };
}

function describeLocation({ location, boxCount }) {
  return {
    href: `/location/${location.id}`,
    title: location.name,
    subtitle: strings.common.formatBoxCount(boxCount),
  };
}

const DESCRIBERS_BY_GROUP = { boxes: describeBox, items: describeItem, locations: describeLocation };

/** `group` is a key of the object that `searchInventory` returns, and `result` is one of its elements. */
export function describeSearchResult(group, result, tokens, termsById) {
  return DESCRIBERS_BY_GROUP[group](result, tokens, termsById);
}
