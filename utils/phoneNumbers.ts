/** Formats "+639175550142" as "0917 555 0142". Any other text, such as an email, is unchanged. */
export function formatPhoneNumber(text: string): string {
  return text.replace(/^\+63(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3')
}
