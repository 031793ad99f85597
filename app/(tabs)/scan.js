export { default } from '../../screens/LabelScanScreen';
