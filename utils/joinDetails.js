// Joins the parts of a caption with middle dots, skipping the absent ones.
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
