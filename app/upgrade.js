export { default } from '../screens/UpgradeScreen';
