// Strings of the Trash screen.
export default {};
