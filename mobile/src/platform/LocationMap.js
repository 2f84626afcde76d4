import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeMap } from './NativeMap';
import { OutlineMap } from './OutlineMap';

// Google Maps crashes an Android app whose manifest has no API key.
export const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;

export const LocationMap = hasNativeMap ? NativeMap : OutlineMap;
