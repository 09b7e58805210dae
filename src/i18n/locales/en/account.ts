export const account = {
  newPassword: 'New password',
  passwordHint: 'At least {{limit}} characters. A few words work well.',
  codeHint: 'It’s in the e-mail we sent you.',
  goToSignIn: 'Go to sign-in',
  signedIn: {
    title: 'You’re already signed in',
    message:
      'Sign out to use this link. Work that hasn’t been sent stays safe on this device.',
    signOut: 'Sign out and continue',
    stay: 'Stay signed in',
  },
  invitation: {
    title: 'Join your team',
    subtitle: 'Create your Frondlet account.',
    namedTitle: 'Join {{name}}',
    namedSubtitle: 'Create the account for {{email}}.',
    code: 'Invitation code',
    displayName: 'Your name',
    submit: 'Create account',
    invalidCode:
      'This code is wrong, used or expired. Check it, or ask your administrator for a new invitation.',
    emailInUse:
      'This invitation is for an address that already has a Frondlet account. Ask to be invited at another address.',
    invalidLinkTitle: 'This invitation is no longer valid',
    invalidLinkMessage:
      'If you have already accepted it, sign in. Otherwise ask your administrator for a new one.',
  },
  forgot: {
    title: 'Reset your password',
    subtitle: 'We’ll e-mail you a link and a code to choose a new one.',
    submit: 'Send e-mail',
    sentTitle: 'Check your e-mail',
    sentMessage:
      'If {{email}} has an account, a link and a code are on their way. They work for {{minutes}} minutes.',
    enterCode: 'Enter the code',
    retry: 'Nothing arrived? Try again',
  },
  reset: {
    title: 'Choose a new password',
    subtitle: 'You’ll be signed out on all your devices.',
    code: 'Reset code',
    submit: 'Save password',
    requestCode: 'Request a new code',
    invalidCode:
      'This code is wrong, used or expired. Check it, or request a new one.',
    success: 'Password saved. Sign in with your new password.',
  },
  change: {
    currentPassword: 'Current password',
    wrongPassword: 'This isn’t your current password.',
    notice:
      'You stay signed in here and are signed out on your other devices. Their unsent work is kept until you sign in there again.',
    success: 'Password changed',
  },
};
