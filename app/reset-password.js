export { default } from '../screens/PasswordResetScreen';
