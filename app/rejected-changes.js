export { default } from '../screens/RejectedChangesScreen';
