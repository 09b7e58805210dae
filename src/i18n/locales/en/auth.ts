export const auth = {
  subtitle: 'Sign in to rent out and care for your plants.',
  email: 'E-mail address',
  password: 'Password',
  signIn: 'Sign in',
  signOut: 'Sign out',
  forgotPassword: 'Forgot your password?',
  acceptInvitation: 'I have an invitation code',
  server: {
    label: 'Server address',
    hint: 'It’s in your invitation, or ask your administrator.',
    current: 'Server: {{host}}',
    change: 'Change',
    changeLabel: 'Change the server address',
    invalid: 'Enter an address such as https://plants.example.com.',
  },
  unsent: {
    title_one: '{{count, number}} saved change hasn’t been sent',
    title_other: '{{count, number}} saved changes haven’t been sent',
    message:
      'The work is safe on this device, and is sent when {{email}} signs in.',
    otherServer:
      'The work is safe on this device, and is sent when {{email}} signs in to {{host}}.',
    erasedUser: 'The account that saved it has been deleted.',
  },
  blocked: {
    planInactive: {
      title: 'Plan inactive, contact your administrator',
      message:
        'Your saved work is safe on this device, and is sent once the plan is active again.',
    },
    planCheckOverdue: {
      title: 'Connect to continue',
      message:
        'Frondlet checks your organisation’s plan after 7 days offline, or when the device’s clock has been set back. Your saved work is safe on this device.',
    },
    storeUnreadable: {
      title: 'The data on this device can’t be read',
      message:
        'Nothing has been deleted. Update the app and try again. If that doesn’t help, sign out and in again to download a fresh copy; unsent work is kept.',
    },
    unchanged: 'Nothing has changed yet. Frondlet keeps checking.',
  },
};
