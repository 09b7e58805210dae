export const mail = {
  recipient: 'Send to',
  hint: 'Replies go to your own e-mail address.',
  send: 'Send',
  state: {
    queued: 'On its way to {{recipient}}.',
    retrying: 'Not sent to {{recipient}} yet. Frondlet keeps trying.',
    sent: 'Sent to {{recipient}} on {{time}}.',
    failed:
      'The e-mail couldn’t be sent to {{recipient}}. Check the address and send it again.',
  },
};
