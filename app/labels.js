export { default } from '../screens/LabelsScreen';
