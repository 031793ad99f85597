// Strings of the Box edit screen.
export default {};
