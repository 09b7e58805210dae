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
  },
};
