import { copyText } from './clipboard';

/** Most desktop browsers have no share sheet, so the text goes to the clipboard. */
export const sharePlainText = (_title: string, message: string): Promise<void> => copyText(message);
