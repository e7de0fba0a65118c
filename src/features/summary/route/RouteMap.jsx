import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { wrapDegrees } from '@/domain/workout/geo';
import { mapProvider } from '@/shared/mapProvider';
import { amber, ground, ink } from '@/shared/theme';
import { PlainRoute } from './PlainRoute';
import { DistanceMark, FinishMark, LINE_WIDTHS, LoneMark, StartMark } from './routeMarks';

const CENTRED = { x: 0.5, y: 0.5 };
const isAndroid = Platform.OS === 'android';

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: wrapDegrees(lon) });

function Lines({ pieces, ...stroke }) {
  const lines = useMemo(() => pieces.map((piece) => piece.map(toCoordinate)), [pieces]);
  return lines.map((coordinates, k) => <Polyline key={k} coordinates={coordinates} {...stroke} />);
}

const Pin = ({ at, zIndex, children }) => (
  <Marker coordinate={toCoordinate(at)} anchor={CENTRED} zIndex={zIndex}>
    <LoneMark>{children}</LoneMark>
  </Marker>
);

/** The route on the platform's map. Plain paper covers the map until it has drawn, and stays if it never does. */
export function RouteMap({ layout, selected, headwind, interactive }) {
  const [hasDrawn, setHasDrawn] = useState(false);
  const paper = <PlainRoute layout={layout} selected={selected} headwind={headwind} />;
  if (!mapProvider()) return paper;

  const { view } = layout;
  // Apple's map never reports its tiles, but it draws the line without them.
  const drawnEvent = isAndroid ? 'onMapLoaded' : 'onMapReady';
  return (
    <>
      <MapView
        // A route that arrives anew, or a frame of another size, is fitted afresh.
        key={interactive ? 'moved by the user' : `${view.lat} ${view.lon} ${layout.width}`}
        testID="route-map"
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...toCoordinate(view), latitudeDelta: view.latSpan, longitudeDelta: view.lonSpan }}
        mapType={isAndroid ? 'standard' : 'mutedStandard'}
        userInterfaceStyle="light"
        liteMode={!interactive}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        {...{ [drawnEvent]: () => setHasDrawn(true) }}
      >
        <Lines pieces={layout.pieces} strokeColor={amber.line} strokeWidth={LINE_WIDTHS.route} />
        <Lines pieces={headwind} strokeColor={amber.line} strokeWidth={LINE_WIDTHS.headwind} />
        <Lines pieces={selected} strokeColor={ink.full} strokeWidth={LINE_WIDTHS.selected} zIndex={1} />
        {layout.marks.map((mark) => (
          <Pin key={mark.number} at={mark} zIndex={2}>
            <DistanceMark number={mark.number} />
          </Pin>
        ))}
        <Pin at={layout.finish} zIndex={3}>
          <FinishMark />
        </Pin>
        <Pin at={layout.start} zIndex={4}>
          <StartMark />
        </Pin>
      </MapView>
      {!hasDrawn && <View style={styles.cover}>{paper}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: ground.sunken },
});
