import { Share } from 'react-native';

export async function sharePlainText(title: string, message: string): Promise<void> {
  await Share.share({ title, message }, { subject: title });
}
