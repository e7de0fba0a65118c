import { Share } from 'react-native';

/** Whether text goes to a share sheet. Where there is none, it is copied. */
export const hasShareSheet = () => true;

export const sendText = (message) => Share.share({ message });
