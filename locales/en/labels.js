// Strings of the Labels screen.
export default {};
