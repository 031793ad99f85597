// Strings of the Settings tab and account notices.
export default {};
