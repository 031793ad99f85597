// Strings of the Boxes tab and its cards.
export default {};
