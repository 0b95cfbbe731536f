import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Coordinates, PlaceMapProps } from '../ports';
import { mapStyle } from './mapStyle';

const MARGIN_IN_DEGREES = 0.08;

export async function startMapbox(token: string): Promise<void> {
  // In this order: Android makes a map, which needs the token, to reach the telemetry switch.
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

function boundsOf(points: Coordinates[]): Record<'ne' | 'sw', number[]> {
  const axes = [points.map(point => point.longitude), points.map(point => point.latitude)];
  return {
    ne: axes.map(degrees => Math.max(...degrees) + MARGIN_IN_DEGREES),
    sw: axes.map(degrees => Math.min(...degrees) - MARGIN_IN_DEGREES),
  };
}

export function PlaceMap({ centre, places, look }: PlaceMapProps): ReactElement {
  const { land, water, pin } = look;
  const style = useMemo(() => mapStyle({ land, water }), [land, water]);
  return (
    <MapView
      style={styles.map}
      styleJSON={style}
      // The map sits in a scrolling page, which keeps the drag.
      surfaceView={false}
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <Camera bounds={boundsOf([centre, ...places])} animationMode="none" />
      {places.map(({ name, longitude, latitude }) => (
        <MarkerView key={`${longitude},${latitude}`} coordinate={[longitude, latitude]}>
          <Text style={[styles.pin, { backgroundColor: pin, color: land }]}>{name}</Text>
        </MarkerView>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  pin: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 8, fontWeight: '700' },
});
