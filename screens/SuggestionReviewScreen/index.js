// Suggestion review: the items detected in a box's photos, of which the user confirms some.
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import { strings } from '../../locales';
import { selectBoxForm, selectFormBox } from '../../store/boxFormThunks';
import { selectReview } from '../../store/reviewThunks';
import { applyBoxForm } from '../../utils/boxForm';
import { getEditRestriction } from '../../utils/getEditRestriction';
import UnavailableScreen from '../UnavailableScreen';
import DiscardReviewButton from './DiscardReviewButton';
import Review from './Review';

export default function SuggestionReviewScreen() {
  const { id: boxId, destination } = useLocalSearchParams();
  return <BoxReviewScreen key={boxId} boxId={boxId} destination={destination === 'form' ? 'form' : 'box'} />;
}

function BoxReviewScreen({ boxId, destination }) {
  const form = useSelector((state) => (destination === 'form' ? selectBoxForm(state, boxId) : undefined));
  const box = useSelector((state) => selectFormBox(state, { boxId, isNew: form?.isNew }));
  // A confirmed or discarded review stays visible during the closing transition.
  const review = useLastDefinedValue(useSelector((state) => selectReview(state, boxId)));
  const restriction = getEditRestriction(box);
  const { title, noReview } = strings.suggestions;

  if (restriction) {
    return <UnavailableScreen screenTitle={title} {...strings.boxEdit.notEditable[restriction]} />;
  }
  if (!review) return <UnavailableScreen screenTitle={title} {...noReview} />;

  const boxItems = form ? applyBoxForm(box, form).items : box.items;
  return (
    <ScreenContainer>
      <ScreenHeader title={title}>
        <DiscardReviewButton boxId={boxId} />
      </ScreenHeader>
      <Review review={review} boxItems={boxItems} destination={destination} />
    </ScreenContainer>
  );
}
