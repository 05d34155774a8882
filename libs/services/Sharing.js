import { Share } from 'react-native';

export async function shareUrl(url) {
  await Share.share({ url });
}
