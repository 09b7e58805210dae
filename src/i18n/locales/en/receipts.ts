export const receipts = {
  download: 'Receipt PDF',
  downloadSide: {
    out: 'Receipt PDF of the handover',
    return: 'Receipt PDF of the return',
  },
  mail: {
    open: 'E-mail receipt',
    openSide: {
      out: 'E-mail receipt of the handover',
      return: 'E-mail receipt of the return',
    },
    title: 'E-mail the receipt',
    recipient: 'Send to',
    hint: 'Replies go to your own e-mail address.',
    send: 'Send',
    state: {
      queued: 'On its way to {{recipient}}.',
      retrying: 'Not sent to {{recipient}} yet. Frondlet keeps trying.',
      sent: 'Sent to {{recipient}} on {{time}}.',
      failed:
        'The receipt couldn’t be sent to {{recipient}}. Check the address and send it again.',
    },
  },
};
