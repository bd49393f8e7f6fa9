import {readDrive} from './readDrive';
import {readRssi} from './readRssi';

describe('signal recordings', () => {
  it.each([
    ['plain', 't_ms,rssi_dbm\n0,-70\n1500,-64.5\n'],
    [
      'from Excel in Europe',
      '\uFEFFsep=;\r\nWalk to the car;\r\n;\r\nT_MS;RSSI dBm\r\n0;-70\r\n;\r\n1.500;-64,5\r\n',
    ],
    [
      'with tabs, other columns and another order',
      'note\trssi_dbm\tt_ms\n"a, b"\t −64.5 \t1500\n\t-70\t0',
    ],
  ])('reads one %s', (_, text) => {
    expect(readRssi(text)).toEqual([
      {tMs: 0, rssi: -70},
      {tMs: 1500, rssi: -64.5},
    ]);
  });

  it.each([
    ['0,-70', 'No row names the columns t_ms, rssi_dbm'],
    ['t_ms,rssi_dbm\n', 'holds no readings'],
    ['t_ms,rssi_dbm\n0,-70\n5,weak', 'Line 3: rssi_dbm is "weak"'],
    ['t_ms,rssi_dbm\n0,-70,5', 'Line 2: there are more values than columns'],
    ['t_ms,rssi_dbm\n0,-70\n1800000000000,-70', 'spans more than 48 hours'],
  ])('names what is wrong with %j', (text, message) => {
    expect(() => readRssi(text)).toThrow(message);
  });
});

describe('drives', () => {
  const fixes = [
    {tMs: 0, lat: 48, lon: 11, speedKmh: null, hdop: null},
    {tMs: 5000, lat: 48.001, lon: 11, speedKmh: 72, hdop: 0.8},
  ];
  const gpx = (points: string) =>
    `<?xml version="1.0"?><gpx version="1.1"><trk><trkseg/><trkseg>${points}</trkseg></trk></gpx>`;

  it('reads CSV with empty speeds and rows without a fix', () => {
    expect(
      readDrive(
        't_ms,lat,lon,speed_kmh,hdop\n0,48,11,,\n1000,,,,\n5000,48.001,11,72,0.8',
      ),
    ).toEqual(fixes);
  });

  it("reads GPX, with a maker's speed extension", () => {
    const extension =
      '<extensions><g:TrackPointExtension><g:speed>20</g:speed></g:TrackPointExtension></extensions>';
    expect(
      readDrive(
        gpx(`<trkpt lat="48.0000000" lon="11.00000000000000000001"><time>2027-01-07T12:00:00Z</time></trkpt>
        <trkpt lat="48.001" lon="11"><time>2027-01-07T13:00:05+01:00</time><hdop>0.8</hdop>${extension}</trkpt>`),
      ),
    ).toEqual(fixes);
  });

  it('names a planned route and a point with no time', () => {
    expect(() => readDrive('<gpx><rte/></gpx>')).toThrow('holds no track');
    expect(() => readDrive(gpx('<trkpt lat="48" lon="11"/>'))).toThrow(
      'Track point 1 has no valid time',
    );
  });
});
