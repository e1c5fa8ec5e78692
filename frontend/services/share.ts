import { Share } from 'react-native';

/** False if the person backed out. Android does not tell, and always answers true. */
export async function shareText(text: string, title?: string): Promise<boolean> {
  const { action } = await Share.share({ message: text, title }, { subject: title });
  return action === Share.sharedAction;
}
