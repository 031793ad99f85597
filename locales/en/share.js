// Strings of the Share box screen.
const ROLE_PHRASES = { viewer: 'a viewer', editor: 'an editor' };

export default {
  title: 'Share box',
  inviteTitle: 'Invite someone',
  invite: 'Invite',
  role: 'Role',
  roles: {
    owner: { label: 'Owner' },
    viewer: { label: 'Viewer', description: "Can scan the box and see what's inside" },
    editor: { label: 'Editor', description: 'Can change its details, items and photos' },
  },
  formatRecentTitle: (role) => `Or tap to invite as ${ROLE_PHRASES[role]}`,
  formatInviteLabel: (email) => `Invite ${email}`,
  formatInvited: (role) => `Added as ${ROLE_PHRASES[role]}`,
  membersTitle: 'People with access',
  you: 'You',
  membersHint: 'People you invite see this box once they sign in with that email and confirm it.',
  formatMemberLabel: (email, roleLabel) => `${email}, ${roleLabel}`,
  memberHint: 'Changes the role or removes access',
  menuTitle: 'Change access',
  remove: 'Remove access',
  removed: 'Access removed',
  offlineMessage: "You can invite people and change their access when you're back online.",
  trashedMessage: 'This box is in your trash, so nobody else sees it until you restore it.',
  notOwnerTitle: 'Only the owner can share this box',
  formatNotOwnerMessage: (ownerEmail, role) =>
    `You're ${ROLE_PHRASES[role]}. Ask ${ownerEmail} to invite someone.`,
};
