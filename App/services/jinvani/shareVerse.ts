import { Share } from 'react-native';

export async function shareVerse(message: string): Promise<void> {
  await Share.share({ message });
}
