export { default } from '../../../screens/ShareBoxScreen';
