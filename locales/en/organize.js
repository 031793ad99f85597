// Strings of the Organize screen and the term picker.
export default {};
