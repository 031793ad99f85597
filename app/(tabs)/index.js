export { default } from '../../screens/BoxListScreen';
