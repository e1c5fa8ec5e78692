/** Without the fields that are undefined, which would otherwise overwrite what they are spread over. */
export function statedFields<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}
