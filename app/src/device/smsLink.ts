/** Android looks for the body after `?` and iOS after `&`, so the link has both. */
export function smsLink(phone: string, text: string): string {
  return `sms:${phone}?&body=${encodeURIComponent(text)}`;
}
