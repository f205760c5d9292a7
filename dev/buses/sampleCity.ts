import type {LocalizedText} from '../../domain/language';

export const CITY_CENTER = {lat: 30.2741, lng: 120.1551};
export const OUT_OF_TOWN = {lat: 31.2304, lng: 121.4737};

const defineStop = (zh: string, en: string, east: number, north: number) => ({
  name: {zh, en} satisfies LocalizedText,
  east,
  north,
});

/** Positions are metres east and north of `CITY_CENTER`. */
export const SAMPLE_STOPS = {
  'civic-centre': defineStop('市民中心', 'Civic Centre', 90, 80),
  'library-north': defineStop('图书馆北', 'Library North', -280, -133),
  'canal-bridge': defineStop('运河桥', 'Canal Bridge', 330, -290),
  'west-station': defineStop('汽车西站', 'West Coach Station', -3600, -400),
  'wetland-park': defineStop('湿地公园', 'Wetland Park', -2900, -350),
  'osmanthus-estate': defineStop('桂花新村', 'Osmanthus Estate', -2200, -300),
  'first-hospital': defineStop(
    '市第一人民医院',
    'First People’s Hospital',
    -1500,
    -250,
  ),
  'drum-tower': defineStop('鼓楼', 'Drum Tower', -850, -200),
  'peoples-square': defineStop('人民广场', 'People’s Square', 750, 200),
  'silk-market': defineStop('丝绸市场', 'Silk Market', 1400, 350),
  'sports-centre': defineStop('体育中心', 'Sports Centre', 2100, 500),
  'east-station': defineStop('火车东站', 'East Station', 2900, 700),
  'south-gate': defineStop('南门', 'South Gate', 0, -3300),
  'tea-market': defineStop('茶叶市场', 'Tea Market', 50, -2600),
  'childrens-palace': defineStop('少年宫', 'Children’s Palace', 100, -1900),
  'willow-lane': defineStop('柳巷', 'Willow Lane', 100, -1250),
  museum: defineStop('博物馆', 'Museum', 80, -650),
  'grand-theatre': defineStop('大剧院', 'Grand Theatre', 100, 750),
  'middle-school': defineStop('第二中学', 'No. 2 Middle School', 150, 1450),
  'software-park': defineStop('软件园', 'Software Park', 200, 2200),
  'university-town': defineStop('大学城', 'University Town', 300, 3100),
  'botanic-garden': defineStop('植物园', 'Botanic Garden', -2400, 2100),
  'bamboo-hill': defineStop('竹山', 'Bamboo Hill', -1800, 1550),
  'north-market': defineStop('城北菜场', 'North Market', -1200, 1050),
  'lotus-pond': defineStop('荷花池', 'Lotus Pond', -550, 550),
  'granary-street': defineStop('粮仓街', 'Granary Street', 900, -800),
  'fish-market': defineStop('水产市场', 'Fish Market', 1500, -1350),
  'old-harbour': defineStop('老码头', 'Old Harbour', 2200, -1900),
  lakeside: defineStop('湖滨', 'Lakeside', -2100, -2000),
  'pagoda-road': defineStop('宝塔路', 'Pagoda Road', -1450, -1400),
  'seniors-college': defineStop('老年大学', 'Seniors’ College', -800, -800),
  'expo-centre': defineStop('会展中心', 'Expo Centre', 1500, 1400),
  'riverside-new-town': defineStop(
    '滨江新城',
    'Riverside New Town',
    2300,
    2000,
  ),
};

export type SampleStopId = keyof typeof SAMPLE_STOPS;

export interface SampleLine {
  name: string;
  headwayMinutes: number;
  /** In the outbound direction. Every line also runs in reverse. */
  stopIds: SampleStopId[];
  /** Hours after the start of the service day. */
  serviceHours: [start: number, end: number];
  hasRealtime: boolean;
}

const defineLine = (
  name: string,
  headwayMinutes: number,
  stopIds: SampleStopId[],
  overrides?: Partial<SampleLine>,
): SampleLine => ({
  name,
  headwayMinutes,
  stopIds,
  serviceHours: [5.5, 23],
  hasRealtime: true,
  ...overrides,
});

const WEST_ROAD: SampleStopId[] = [
  'west-station',
  'wetland-park',
  'osmanthus-estate',
  'first-hospital',
  'drum-tower',
  'library-north',
];
const SOUTH_ROAD: SampleStopId[] = [
  'south-gate',
  'tea-market',
  'childrens-palace',
  'willow-lane',
  'museum',
];
const HILL_ROAD: SampleStopId[] = [
  'botanic-garden',
  'bamboo-hill',
  'north-market',
  'lotus-pond',
];
const LAKE_ROAD: SampleStopId[] = [
  'lakeside',
  'pagoda-road',
  'seniors-college',
];
const EAST_ROAD: SampleStopId[] = [
  'peoples-square',
  'silk-market',
  'sports-centre',
  'east-station',
];
const NORTH_ROAD: SampleStopId[] = [
  'grand-theatre',
  'middle-school',
  'software-park',
  'university-town',
];
const HARBOUR_ROAD: SampleStopId[] = [
  'granary-street',
  'fish-market',
  'old-harbour',
];
const RIVER_ROAD: SampleStopId[] = ['expo-centre', 'riverside-new-town'];

export const SAMPLE_LINES = [
  defineLine('28', 9, [...WEST_ROAD, 'civic-centre', ...EAST_ROAD]),
  defineLine('B1', 10, [...SOUTH_ROAD, 'civic-centre', ...NORTH_ROAD]),
  defineLine(
    '104',
    20,
    [...HILL_ROAD, 'civic-centre', 'canal-bridge', ...HARBOUR_ROAD],
    {hasRealtime: false},
  ),
  defineLine('7', 12, [
    ...LAKE_ROAD,
    'library-north',
    'lotus-pond',
    ...NORTH_ROAD,
  ]),
  defineLine('12', 12, [...SOUTH_ROAD, 'granary-street', ...EAST_ROAD]),
  defineLine('16', 15, [...HILL_ROAD, 'grand-theatre', ...RIVER_ROAD]),
  defineLine('35', 15, [...LAKE_ROAD, 'museum', ...HARBOUR_ROAD]),
  defineLine('52', 14, [...HILL_ROAD, 'grand-theatre', ...EAST_ROAD]),
  defineLine('66', 18, [
    ...SOUTH_ROAD,
    'canal-bridge',
    'peoples-square',
    'silk-market',
    ...RIVER_ROAD,
  ]),
  defineLine('281', 20, [
    ...LAKE_ROAD,
    'drum-tower',
    'first-hospital',
    'north-market',
    ...NORTH_ROAD,
  ]),
  defineLine(
    'Y2',
    20,
    [
      'drum-tower',
      'lotus-pond',
      'grand-theatre',
      'peoples-square',
      'granary-street',
      'museum',
      'seniors-college',
      'drum-tower',
    ],
    {serviceHours: [8, 18]},
  ),
  defineLine(
    'N1',
    20,
    [...WEST_ROAD, 'civic-centre', 'canal-bridge', ...EAST_ROAD],
    {serviceHours: [22.5, 30]},
  ),
];
