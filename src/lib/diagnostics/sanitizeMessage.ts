import { maskEmail } from '@/lib/auth/maskEmail';

const MAX_MESSAGE_LENGTH = 2000;
/** Native errors can quote a session URI, a credential, or a document URI with an account name. */
const URL_PATTERN = /(https?|content):\/\/\S+/g;
const TOKEN_PATTERN = /\b(ya29\.|1\/\/)[\w.-]+/g;
const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g;
/** Control characters, line separators and bidirectional overrides. */
const CONTROL_PATTERN = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]/g;

/** Removes secrets and reduces `message` to one line, so that a file name cannot forge an entry. */
export function sanitizeMessage(message: string): string {
  return message
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(URL_PATTERN, '<url>')
    .replace(TOKEN_PATTERN, '<token>')
    .replace(EMAIL_PATTERN, maskEmail)
    .replace(
      CONTROL_PATTERN,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}
