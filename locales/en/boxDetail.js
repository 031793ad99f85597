// Strings of the Box detail screen and the photo viewer.
export default {};
