export { default } from '../screens/OrganizeScreen';
