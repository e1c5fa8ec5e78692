/** Only a browser has a tab to name. */
export function TabTitle(_props: { title: string }): null {
  return null;
}
