/** `(570) 555-0142` for a North American E.164 number. Any other number stays as it is. */
export const formatPhoneNumber = (phone) =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
