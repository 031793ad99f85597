// Strings of the Search tab.
export default {};
