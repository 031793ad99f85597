// Strings of photo scanning and the suggestion review.
export default {};
