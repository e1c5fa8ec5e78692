/** Several facts in one line, without the empty ones: "Bar · 17:00–23:00". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
