// Strings of the Scan tab.
export default {};
