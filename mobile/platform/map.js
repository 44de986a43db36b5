import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { useTheme } from '../hooks/use-theme';

const INITIAL_SPAN = { latitudeDelta: 0.025, longitudeDelta: 0.025 };
const CIRCLE_ALPHA_HEX = '29';

const PinMap = ({ coordinates, radiusMeters, onChange, accessibilityLabel, style }) => {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { lat: latitude, lng: longitude } = coordinates;

  // Until the map is ready, Android ignores the command and iOS runs it at the world's zoom level.
  useEffect(() => {
    if (isMapReady) mapRef.current.animateCamera({ center: { latitude, longitude } });
  }, [isMapReady, latitude, longitude]);

  const movePin = ({ nativeEvent: { coordinate } }) =>
    onChange({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={mapRef}
      initialRegion={{ latitude, longitude, ...INITIAL_SPAN }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={movePin}
      onPoiClick={movePin}
      accessibilityLabel={accessibilityLabel}
      style={style}
    >
      <Circle
        center={{ latitude, longitude }}
        radius={radiusMeters}
        fillColor={`${colors.primary}${CIRCLE_ALPHA_HEX}`}
        strokeColor={colors.primary}
      />
      <Marker
        coordinate={{ latitude, longitude }}
        pinColor={colors.primary}
        draggable
        onDragEnd={movePin}
      />
    </MapView>
  );
};

export const map = {
  // An Android build crashes when MapView mounts without a Google Maps key; Expo Go has its own.
  isAvailable:
    Platform.OS === 'ios' || isRunningInExpoGo() || Constants.expoConfig.extra.hasGoogleMapsKey,
  View: PinMap,
};
