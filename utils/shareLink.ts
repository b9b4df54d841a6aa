import { Share } from 'react-native';

/** The link goes inside the message, since Android's sheet has no place for it apart. */
export async function shareLink(text: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: `${text} ${url}` });
  return 'shared';
}
