import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';
import { readWorkoutFile } from '../readWorkoutFile';

// Long enough to be decoded and scanned in several steps.
const RUN = buildRecording({ legs: [{ distanceM: 1000, gradient: 0.01, hr: 150, cadence: 174 }] });

const beforePoints = (text, inserted) => text.replace(/<(trkpt|Trackpoint)\b/g, `${inserted}$&`);
const beforeEnd = (text, inserted) => text.replace(/<\/\w+>\s*$/, `${inserted}$&`);

const VARIANTS = {
  'a byte order mark': (text) => `\uFEFF${text}`,
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  'white space before the declaration': (text) => ` \n\t  ${text}`,
  'no declaration, on one line': (text) => text.replace(/<\?.*\?>/, '').replace(/>\s+</g, '><'),
  'other prefixes': (text) => text.replace(/gpxtpx|ns3/g, 'x-1'),
  'a prefix on every element': (text) => text.replace(/<(\/?)(\w+)(?=[\s>])/g, '<$1p:$2'),
  'single quotes, with spaces around =': (text) => text.replace(/="(.*?)"/g, " = '$1'"),
  'white space around values and in tags': (text) => text.replace(/>([^<\n]+)<\/([^>]+)>/g, '>\n $1\n</$2 >'),
  CDATA: (text) => text.replace(/>([^<\n]+)</g, '><![CDATA[ $1 ]]><'),
  'character references': (text) => text.replace(/>1/g, '>&#49;'),
  'decimal commas': (text) => text.replace(/([>"]\d+)\.(\d+[<"])/g, '$1,$2'),
  'comments that hold tags': (text) => beforePoints(text, '<!-- <trkpt> </Trackpoint> <a/> -->'),
  'comments inside values': (text) => text.replaceAll('>150<', '>15<!-- -->0<'),
  'other elements between the points': (text) => beforePoints(text, '<note a="1>2" b="/>">x/></note><gap/>'),
  'a doctype and a style sheet': (text) =>
    text.replace('?>', '?><!DOCTYPE x [<!ENTITY a "<b>">]><?xml-stylesheet href="a.xsl"?>'),
  'elements that HTML also has': (text) =>
    beforeEnd(text, '<link><br>a</br></link><script>b</script ><style/>'),
  'a new way of writing in every point': (text) => {
    let count = 0;
    return text.replace(/<\/(trkpt|Trackpoint)>/g, (end) => `<x${count++}>1</x${count - 1}>${end}`);
  },
  'a reference in only some points': (text) => text.replace(/0\.000Z/g, '0&#46;000Z'),
  'signs of patterns in a point': (text) => text.replace(/<\/(trkpt|Trackpoint)>/g, '<a.b c="(>[">*</a.b>$&'),
  'padding after the end': (text) => `${text}<!-- end -->\0\0\0`,
};

async function figuresIn(text, name) {
  const [{ id, sourceId, ...figures }] = await readWorkoutFile(fileOf(text, name));
  return figures;
}

test('a character that lies across two decoding steps stays whole', async () => {
  for (let shift = 0; shift < 4; shift++) {
    const [before, after] = gpxOf(RUN).split('<name>Out and about');
    const padding = ' '.repeat(65_530 - before.length - shift);
    expect((await figuresIn(`${before}${padding}<name>🏃🏃${after}`)).title).toBe('🏃🏃');
  }
});

describe.each([
  ['GPX', gpxOf(RUN)],
  ['TCX', tcxOf(RUN)],
])('%s', (_, text) => {
  test('gives every point', async () => {
    const { series, route } = await figuresIn(text);
    expect([route.t.length, route.t[300], series.hr.v[300], series.cadence.v[0]]).toEqual([
      301, 300, 150, 174,
    ]);
    expect(route.lat[300]).toBeCloseTo(RUN.route.lat[300], 6);
  });

  test.each(Object.entries(VARIANTS))('gives the same with %s', async (_, vary) => {
    expect(vary(text)).not.toBe(text);
    expect(await figuresIn(vary(text))).toEqual(await figuresIn(text));
  });

  test('gives the same under any name', async () => {
    expect(await readWorkoutFile(fileOf(text, 'RUN.FIT'))).toEqual(
      await readWorkoutFile(fileOf(text, 'run')),
    );
  });
});
