import { Platform, Share } from 'react-native';

export const isShareSheetAvailable = () => true;

// Android ignores `url`, and iOS shows a link preview only for `url`.
export const openShareSheet = ({ title, url }) =>
  Share.share(Platform.OS === 'ios' ? { url } : { title, message: url });
