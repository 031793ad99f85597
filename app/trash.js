export { default } from '../screens/TrashScreen';
