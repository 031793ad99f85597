// The actions that each role may perform on a box.
const ACTIONS_BY_ROLE = {
  owner: ['read', 'favorite', 'edit', 'trash', 'share', 'remind'],
  editor: ['read', 'favorite', 'edit'],
  viewer: ['read', 'favorite'],
};

export const SHARE_ROLES = ['viewer', 'editor'];

/** `edit` covers fields, items, photos and attachments; `trash` also covers restore and permanent deletion. */
export function hasPermission(role, action) {
  return ACTIONS_BY_ROLE[role]?.includes(action) ?? false;
}
