export { default } from '../../../screens/SuggestionReviewScreen';
