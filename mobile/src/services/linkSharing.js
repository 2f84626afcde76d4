import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { isShareSheetAvailable, openShareSheet } from '../platform/shareSheet';
import { showErrorToast, showSuccessToast } from './toasts';

/** Prefers the web version's URL, which also opens for someone without the app. */
function buildPublicUrl(path) {
  const { webUrl } = Constants.expoConfig.extra;
  return webUrl ? `${webUrl.replace(/\/$/, '')}/${path}` : createURL(path);
}

/** Shares the link to a route's `path`, or copies it where there is no share sheet. */
export async function shareLink({ title, path }) {
  const url = buildPublicUrl(path);
  try {
    if (isShareSheetAvailable()) {
      await openShareSheet({ title: `${title} on Pinekey`, url });
    } else {
      await setStringAsync(url);
      showSuccessToast('Link copied');
    }
  } catch (error) {
    showErrorToast(error);
  }
}
