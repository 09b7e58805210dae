export const users = {
  userCount_one: '{{count, number}} user',
  userCount_other: '{{count, number}} users',
  invitationCount_one: '{{count, number}} open invitation',
  invitationCount_other: '{{count, number}} open invitations',
  ownName: '{{name}} (you)',
  deactivated: 'Deactivated',
  lastSignIn: 'Last sign-in: {{time}}',
  lastSync: 'Last sync: {{time}}',
  never: 'never',
  lastAdminHint: 'To change this account, make someone else an admin first.',
  ownAccountWarning:
    'This is your own account. Only another administrator can undo the change.',
  actions: {
    makeAdmin: {
      label: 'Make admin',
      title: 'Make {{name}} an admin?',
      message:
        'They will be able to manage users, billing and settings, and to export and erase data.',
      success: '{{name}} is now an admin',
    },
    makeStaff: {
      label: 'Make staff',
      title: 'Change {{name}} to staff?',
      message:
        'They keep working with plants and rentals, but can no longer manage users, billing or settings.',
      success: '{{name}} is now staff',
    },
    deactivate: {
      label: 'Deactivate',
      title: 'Deactivate {{name}}?',
      message:
        'They are signed out at their next sync, and their records stay. Last sync: {{lastSync}}. Any later work waits on their device until you reactivate them.',
      success: '{{name}} has been deactivated',
    },
    reactivate: {
      label: 'Reactivate',
      title: 'Reactivate {{name}}?',
      message: 'They can sign in again with their password.',
      success: '{{name}} can sign in again',
    },
  },
  invite: {
    open: 'Invite',
    title: 'Invite a colleague',
    hint: 'They get a link and a code that work for {{days}} days.',
    role: 'Role',
    submit: 'Send invitation',
    emailInUse: 'One of your users already has this address.',
    success: 'Sending the invitation to {{email}}',
  },
  roleHints: {
    staff: 'Rents out, collects and cares for plants.',
    admin: 'Also manages users, billing, imports, exports and settings.',
  },
  invitationStatus: {
    queued: 'Sending',
    retrying: 'Delayed',
    sent: 'Sent',
    failed: 'Not sent',
    expired: 'Expired',
  },
  expiresAt: 'Valid until {{time}}',
  expiredAt: 'Expired on {{time}}',
  mailProblem: {
    retrying: 'The e-mail hasn’t gone out yet. Frondlet keeps trying.',
    failed: 'The e-mail couldn’t be sent. Check the address.',
  },
  resend: 'Resend',
  revoke: {
    label: 'Revoke',
    title: 'Revoke this invitation?',
    message: 'The link and code sent to {{email}} will stop working.',
    success: 'Invitation revoked',
  },
};
