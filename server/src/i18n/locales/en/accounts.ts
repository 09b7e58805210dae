export const accounts = {
  codeHint: (serverUrl: string): string =>
    `In the phone app, enter the server address ${serverUrl} and this code:`,
  invitation: {
    subject: (organisationName: string): string =>
      `Join ${organisationName} on Frondlet`,
    introduction: (organisationName: string): string =>
      `${organisationName} uses Frondlet to rent out and care for its plants, and has invited you to join the team. Choose a password to get started.`,
    action: 'Accept invitation',
    footnote: (dayCount: number): string =>
      `This invitation works once and expires in ${dayCount} days. If you weren’t expecting it, you can ignore this e-mail.`,
  },
  passwordReset: {
    subject: 'Reset your Frondlet password',
    introduction: (organisationName: string): string =>
      `We received a request to reset the password of your account at ${organisationName}.`,
    action: 'Choose a new password',
    footnote: (minuteCount: number): string =>
      `This link works once and expires in ${minuteCount} minutes. If you didn’t ask for it, ignore this e-mail and your password stays as it is.`,
  },
};
