import { openBrowserAsync } from 'expo-web-browser';
import { showErrorToast } from '../../services/toasts';
import { Icon } from './Icon';

/** Props that make a ListRow open `url` in the browser. */
export const buildExternalLinkProps = (url) => ({
  role: 'link',
  trailing: <Icon name="open-outline" size={18} color="textSubtle" />,
  onPress: () => openBrowserAsync(url).catch(showErrorToast),
});
