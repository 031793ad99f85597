// Diverts `app-box:v1:<boxId>` links from the router, which would read them as the unknown path `v1:<boxId>`.
import { extractBoxId } from '../domain/qrPayload';
import { publishLabelLink } from '../services/labelLinks';

const ENCODED_WHITE_SPACE_PATTERN = /%(09|0a|0d|20)/gi;

export function redirectSystemPath({ path, initial }) {
  const boxId = extractBoxId(path.replace(ENCODED_WHITE_SPACE_PATTERN, ''));
  if (!boxId) return path;

  publishLabelLink(boxId);
  // Null leaves a running app on its current screen.
  return initial ? '/' : null;
}
