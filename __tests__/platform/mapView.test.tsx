import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeMapView} from '../../src/platform/native/NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const CAMERA = {center: {lat: 39.8, lng: 116.8}, zoom: 6};
const MARKER = {id: 'loft', point: CAMERA.center, content: null};
const COORDINATE = {latitude: 35.75, longitude: 114.3};

function createMap(props) {
  return (
    <NativeMapView
      camera={CAMERA}
      polylines={[]}
      markers={[]}
      isInteractive
      attributionInset={32}
      onTilesLoaded={jest.fn()}
      {...props}
    />
  );
}

/** Returns the mocked methods of the library's map. */
function renderMap(props = {}) {
  const nativeMap = {
    animateCamera: jest.fn(),
    setCamera: jest.fn(),
    getCamera: jest
      .fn()
      .mockResolvedValue({center: COORDINATE, zoom: 9, heading: 0}),
  };
  render(createMap(props), {createNodeMock: () => nativeMap});
  fireEvent(screen.root, 'mapReady');
  return nativeMap;
}

function startGesture() {
  return act(async () =>
    fireEvent(screen.root, 'regionChangeStart', {}, {isGesture: true}),
  );
}

function getTopMarker() {
  return screen.root.findAllByType('Marker').at(-1);
}

it("shows Google's satellite layer without its directions toolbar", () => {
  renderMap();

  expect(screen.root.props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    toolbarEnabled: false,
  });
});

it('unmounts a polyline without points', () => {
  renderMap({polylines: [{id: 'route', points: [], color: 'red', width: 4}]});

  expect(screen.root.findAllByType('Polyline')).toEqual([]);
});

it.each([
  ['press', [[{lat: 35.75, lng: 114.3}]]],
  ['polyline-press', []],
])('maps the action "%s" to the onPress calls %j', (action, expectedCalls) => {
  const onPress = jest.fn();
  renderMap({onPress});

  fireEvent(screen.root, 'press', {
    nativeEvent: {action, coordinate: COORDINATE},
  });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

describe('camera', () => {
  it('is reported as soon as a gesture starts', async () => {
    const onCameraChange = jest.fn();
    renderMap({onCameraChange});

    await startGesture();

    expect(onCameraChange).toHaveBeenCalledWith(
      {center: {lat: 35.75, lng: 114.3}, zoom: 9, headingDeg: 0},
      true,
    );
  });

  it('is set again when the map is recreated', () => {
    const nativeMap = renderMap();
    screen.rerender(createMap({camera: {...CAMERA, zoom: 12}}));

    fireEvent(screen.root, 'mapReady');

    expect(nativeMap.setCamera.mock.lastCall).toMatchObject([{zoom: 12}]);
  });

  it("keeps the user's pan when the map is recreated", async () => {
    const nativeMap = renderMap();
    await startGesture();
    nativeMap.setCamera.mockClear();

    fireEvent(screen.root, 'mapReady');

    expect(nativeMap.setCamera).not.toHaveBeenCalled();
  });
});

describe('marker', () => {
  it('stops tracking its view after it has rendered', () => {
    renderMap({markers: [MARKER]});

    act(() => jest.runOnlyPendingTimers());

    expect(getTopMarker()).toHaveProp('tracksViewChanges', false);
  });

  it('is not tappable without a handler', () => {
    renderMap({markers: [MARKER]});

    expect(getTopMarker()).toHaveProp('tappable', false);
  });

  it('keeps its zIndex when another is added below it', () => {
    renderMap({markers: [MARKER]});
    const {zIndex} = getTopMarker().props;

    screen.rerender(createMap({markers: [{...MARKER, id: 'label'}, MARKER]}));

    expect(getTopMarker()).toHaveProp('zIndex', zIndex);
  });

  it('receives no new coordinate during its drag', () => {
    const marker = {...MARKER, onDrag: jest.fn()};
    renderMap({markers: [marker]});
    fireEvent(getTopMarker(), 'dragStart');

    screen.rerender(
      createMap({markers: [{...marker, point: {lat: 1, lng: 2}}]}),
    );

    expect(getTopMarker()).toHaveProp('coordinate', {
      latitude: 39.8,
      longitude: 116.8,
    });
  });

  it('reports the end of its drag', () => {
    const onDrag = jest.fn();
    renderMap({markers: [{...MARKER, onDrag}]});

    fireEvent(getTopMarker(), 'dragEnd', {
      nativeEvent: {coordinate: COORDINATE},
    });

    expect(onDrag).toHaveBeenCalledWith({lat: 35.75, lng: 114.3});
  });
});
