// Strings of sign-in, sign-up and password reset.
import { MIN_PASSWORD_LENGTH } from '../../domain/limits.js';
import common from './common.js';

export default {
  signInHeadings: { title: common.appName, message: "Know what's in every box." },
  signUpHeadings: { title: 'Join Underlid', message: 'A free account holds your boxes.' },
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
  newPasswordPlaceholder: `${MIN_PASSWORD_LENGTH}+ characters`,
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  code: '6-digit code',
  sendCode: 'Send code',
  resendCode: 'Send a new code',
  codeSent: 'Code sent',
  signIn: 'Sign in',
  signUp: 'Create account',
  switchToSignUp: 'Create an account',
  switchToSignIn: 'I already have an account',
  forgotPassword: 'Forgot password?',
  sessionExpired: {
    title: "You've been signed out",
    message: 'Sign in again. Your changes are safe on this phone.',
  },
  apple: {
    divider: 'or',
    failed: "Couldn't sign in with Apple. Try again, or use your email.",
    emailTaken: 'That email already has an account. Sign in with its password and confirm the address first.',
  },
  reset: {
    title: 'Reset password',
    message: "We'll email you a code so you can choose a new one.",
    codeTitle: 'Check your email',
    formatCodeMessage: (email) => `If ${email} has an account, a code is on its way.`,
    newPassword: 'New password',
    submit: 'Save and sign in',
    changeEmail: 'Use a different email',
    back: 'Back to sign in',
    done: 'Password changed',
  },
};
