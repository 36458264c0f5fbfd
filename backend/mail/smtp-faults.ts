/** What nodemailer adds to an error. `response` can quote the address, so it is never logged. */
export interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** RFC 3463's codes for a mailbox that does not exist, has moved or is disabled. */
const BAD_MAILBOX = ['5.1.0', '5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const BAD_MAILBOX_REPLIES = [550, 551, 553];
const ABOUT_THE_SENDER = /relay|auth|sender|spam|block|polic/i;

export function enhancedStatusOf({ response = '' }: SmtpError): string | undefined {
  return /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];
}

/** Mail servers also answer the recipient's line when it is the sender that they refuse, which the operator can mend. */
export function blamesTheAddress(error: SmtpError): boolean {
  const { command, responseCode = 0, response = '' } = error;
  if (command !== 'RCPT TO' || ABOUT_THE_SENDER.test(response.replace(/\S+@\S+/g, ''))) return false;
  const status = enhancedStatusOf(error);
  return status ? BAD_MAILBOX.includes(status) : BAD_MAILBOX_REPLIES.includes(responseCode);
}
