// react-native-maps has no web support.
export { OutlineMap as LocationMap } from './OutlineMap';
