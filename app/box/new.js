export { default } from '../../screens/BoxEditScreen';
