/** `maria@example.com` becomes `m•••a@example.com`. A short local part keeps one character. */
export function maskEmail(email: string): string {
  const separatorIndex = email.lastIndexOf('@');
  const characters = Array.from(email.slice(0, separatorIndex));
  const lastCharacter = characters.length > 2 ? characters[characters.length - 1] : '';
  return `${characters[0] ?? ''}•••${lastCharacter}${email.slice(separatorIndex)}`;
}
