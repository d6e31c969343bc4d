/** Formats an E.164 Philippine mobile number as "0917 555 0142". Other text is unchanged. */
export function formatPhone(text: string): string {
  return text.replace(/^\+63(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3')
}
