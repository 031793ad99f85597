// Holds the box id of a label link until a signed-in navigator can open it.
let pendingBoxId = null;
let currentListener = null;

export function publishLabelLink(boxId) {
  if (currentListener) currentListener(boxId);
  else pendingBoxId = boxId;
}

/** Calls `listener(boxId)` for the pending link and for each later one. Returns the function that unsubscribes. */
export function subscribeToLabelLinks(listener) {
  currentListener = listener;
  if (pendingBoxId) listener(pendingBoxId);
  pendingBoxId = null;
  return () => {
    currentListener = null;
  };
}
