import type { Point } from '@barrel/domain/values/geo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

/** On Android the map crashes the app unless the build has a maps key. */
export const canShowMap: boolean =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

const SPAN_DEGREES = 0.05;

/** Fills its parent. It takes no gestures, so that the page scrolls over it. */
export function PinMap({ at, label }: { at: Point; label: string }): ReactElement | null {
  const coordinate = { latitude: at.lat, longitude: at.lng };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={`Map of ${label}`}
      pointerEvents="none"
      region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
    >
      <Marker coordinate={coordinate} />
    </MapView>
  );
}
