/** A provider may allow `/` in a name. U+2215 stands in for it, so that paths stay unambiguous. */
export function joinPath(parentPath: string, name: string): string {
  const segment = name.includes('/') ? name.replace(/\//g, '\u2215') : name;
  return parentPath === '' ? segment : `${parentPath}/${segment}`;
}

export function getBaseName(relativePath: string): string {
  return relativePath.slice(relativePath.lastIndexOf('/') + 1);
}
