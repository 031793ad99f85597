export { default } from '../../../screens/BoxDetailScreen';
