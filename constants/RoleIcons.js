// The Ionicons name of each role.
export const ROLE_ICONS = { owner: 'person-outline', editor: 'create-outline', viewer: 'eye-outline' };
