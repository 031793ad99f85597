// Strings of the Share box screen.
export default {};
