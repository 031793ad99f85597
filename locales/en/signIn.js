// Strings of sign-in, sign-up and password reset.
export default {};
