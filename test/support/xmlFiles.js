/** Writes GPX and TCX as devices and web services do, from recordings whose series share one column of times. */

export const fileOf = (text, name = 'workout') => ({ name, bytes: new TextEncoder().encode(text) });

const GPX_TYPES = { run: 'running', cycle: 'cycling', walk: 'walking' };
const TCX_SPORTS = { run: 'Running', cycle: 'Biking' };

const timeAt = ({ start }, seconds) => new Date(start + Math.round(seconds * 1000)).toISOString();

/** One line for each row, or none if the recording lacks that series. */
const lineWriter = (series, row) => (name, write) => (series[name] ? write(series[name].v[row]) : '');

export function gpxOf(recording) {
  const { route, series, sport } = recording;
  const points = Array.from(route.t, (seconds, row) => {
    const line = lineWriter(series, row);
    return `
      <trkpt lat="${route.lat[row].toFixed(7)}" lon="${route.lon[row].toFixed(7)}">${line(
        'altitude',
        (metres) => `\n        <ele>${metres.toFixed(1)}</ele>`,
      )}
        <time>${timeAt(recording, seconds)}</time>
        <extensions>
          <gpxtpx:TrackPointExtension>${line('hr', (hr) => `\n            <gpxtpx:hr>${hr}</gpxtpx:hr>`)}${line(
            'cadence',
            (steps) => `\n            <gpxtpx:cad>${Math.round(steps / 2)}</gpxtpx:cad>`,
          )}
          </gpxtpx:TrackPointExtension>
        </extensions>
      </trkpt>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  <trk>
    <name>Out and about</name>${sport ? `\n    <type>${GPX_TYPES[sport]}</type>` : ''}
    <trkseg>${points.join('')}
    </trkseg>
  </trk>
</gpx>
`;
}

export function tcxOf(recording) {
  const { route, series, sport } = recording;
  const points = Array.from(route.t, (seconds, row) => {
    const line = lineWriter(series, row);
    return `
  <Trackpoint>
   <Time>${timeAt(recording, seconds)}</Time>
   <Position>
    <LatitudeDegrees>${route.lat[row].toFixed(7)}</LatitudeDegrees>
    <LongitudeDegrees>${route.lon[row].toFixed(7)}</LongitudeDegrees>
   </Position>
   ${line('altitude', (metres) => `<AltitudeMeters>${metres.toFixed(1)}</AltitudeMeters>`)}
   ${line('distance', (metres) => `<DistanceMeters>${metres.toFixed(2)}</DistanceMeters>`)}
   ${line('hr', (hr) => `<HeartRateBpm>\n    <Value>${hr}</Value>\n   </HeartRateBpm>`)}
   <Extensions>
    <ns3:TPX>
     ${line('cadence', (steps) => `<ns3:RunCadence>${Math.round(steps / 2)}</ns3:RunCadence>`)}
     ${line('runPower', (watts) => `<ns3:Watts>${watts}</ns3:Watts>`)}
    </ns3:TPX>
   </Extensions>
  </Trackpoint>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${TCX_SPORTS[sport] ?? 'Other'}">
<Id>${timeAt(recording, 0)}</Id>
<Lap StartTime="${timeAt(recording, 0)}">
 <TotalTimeSeconds>${recording.activeSeconds}</TotalTimeSeconds>
 <DistanceMeters>${recording.distanceM}</DistanceMeters>
 <Calories>0</Calories>
 <Intensity>Active</Intensity>
 <TriggerMethod>Manual</TriggerMethod>
 <Track>${points.join('')}
 </Track>
</Lap>
<Creator><Name>Test watch</Name></Creator>
</Activity></Activities>
</TrainingCenterDatabase>
`;
}
