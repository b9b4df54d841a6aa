import { centerOf, METERS_PER_MILE, roundPoint, toRadians, type Point } from '@goodround/contract';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { Notice } from '@/components/ui/Notice';
import { MILES_PER_DEGREE, type MapFrame } from '@/utils/mapFrame';
import { circleColors, type AreaMapProps } from './mapProps';
import { MarkerFace, PointFace } from './MarkerFace';

const MIDDLE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const fromLatLng = ({ latitude, longitude }: LatLng): Point => roundPoint({ lat: latitude, lng: longitude });

function toRegion({ center, radiusMiles }: MapFrame): Region {
  const span = (2 * radiusMiles) / MILES_PER_DEGREE;
  const longitudeDelta = Math.min(180, span / Math.cos(toRadians(center.lat)));
  return { ...toLatLng(center), latitudeDelta: Math.min(90, span), longitudeDelta };
}

function milesAcross({ latitude, longitudeDelta }: Region): number {
  return longitudeDelta * Math.cos(toRadians(latitude)) * MILES_PER_DEGREE;
}

// Android's map ends the whole app where its key is missing. Expo Go brings its own.
const lacksKey =
  Platform.OS === 'android' &&
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
  Constants.expoConfig?.extra?.hasAndroidMapsKey === false;

export function AreaMap({
  label,
  frame,
  circles = [],
  markersAt,
  point,
  fixed,
  ...events
}: AreaMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const wasDragged = useRef(false);
  const [shownMiles, setShownMiles] = useState(2 * frame.radiusMiles);
  const { width } = useWindowDimensions();
  const { lat, lng } = frame.center;
  useEffect(() => {
    map.current?.animateToRegion(toRegion({ center: { lat, lng }, radiusMiles: frame.radiusMiles }));
  }, [lat, lng, frame.radiusMiles]);

  if (lacksKey)
    return <Notice message="This build has no map. Everything else here works." className="m-3" />;

  const markers = markersAt?.(shownMiles / width) ?? [];
  // Android's map loses track of a child put in among others, and does not redraw a marker whose color changes.
  // So all are replaced together.
  const contents = [
    circles.length,
    Boolean(point),
    ...markers.map(({ id, text, selected }) => [id, text, selected]),
  ].join();
  return (
    <MapView
      ref={map}
      testID="map"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(frame)}
      scrollEnabled={!fixed}
      zoomEnabled={!fixed}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      userInterfaceStyle="light"
      // A press on a marker can reach the map too.
      onPress={({ nativeEvent }) =>
        nativeEvent.action === 'marker-press' || events.onPress?.(fromLatLng(nativeEvent.coordinate))
      }
      // Only Google's map says whether a move was a gesture, so the drag is noted here for both.
      onPanDrag={() => (wasDragged.current = true)}
      onRegionChangeComplete={(region) => {
        setShownMiles(milesAcross(region));
        if (wasDragged.current) events.onPanned?.(fromLatLng(region));
        wasDragged.current = false;
      }}
    >
      <Fragment key={contents}>
        {circles.map((circle, index) => (
          <Circle
            key={index}
            center={toLatLng(centerOf(circle))}
            radius={circle.radiusMiles * METERS_PER_MILE}
            strokeWidth={2}
            strokeColor={circleColors(circle).stroke}
            fillColor={circleColors(circle).fill}
          />
        ))}
        {point && (
          <Marker coordinate={toLatLng(point)} anchor={MIDDLE} accessibilityLabel="The place searched">
            <PointFace />
          </Marker>
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            anchor={MIDDLE}
            zIndex={marker.selected ? 2 : 1}
            accessibilityLabel={marker.label}
            onPress={marker.onPress}
          >
            <MarkerFace {...marker} />
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}
