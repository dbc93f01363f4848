import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  DialogDateTimePicker,
  InlineDateTimePicker,
} from '../../src/platform/native/NativeDateTimePicker';
import {NativeGradient} from '../../src/platform/native/NativeGradient';
import {NativeMapView} from '../../src/platform/native/NativeMapView';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

describe('NativeMapView', () => {
  const point = {lat: 39.8, lng: 116.8};
  const coordinate = {latitude: 35.75, longitude: 114.3};

  function renderMap(props = {}) {
    render(
      <NativeMapView
        camera={{center: point, zoom: 6}}
        polylines={[]}
        markers={[]}
        isInteractive
        attributionInset={32}
        onTilesLoaded={jest.fn()}
        {...props}
      />,
    );
    fireEvent(screen.root, 'mapReady');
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
  ])(
    'maps the action "%s" to the onPress calls %j',
    (action, expectedCalls) => {
      const onPress = jest.fn();
      renderMap({onPress});

      fireEvent(screen.root, 'press', {nativeEvent: {action, coordinate}});

      expect(onPress.mock.calls).toEqual(expectedCalls);
    },
  );

  it("stops tracking a marker's view after it has rendered", () => {
    renderMap({markers: [{id: 'loft', point, content: null}]});

    act(() => jest.runOnlyPendingTimers());

    expect(screen.root.findByType('Marker')).toHaveProp(
      'tracksViewChanges',
      false,
    );
  });

  it("reports the end of a marker's drag", () => {
    const onDrag = jest.fn();
    renderMap({markers: [{id: 'loft', point, content: null, onDrag}]});

    fireEvent(screen.root.findByType('Marker'), 'dragEnd', {
      nativeEvent: {coordinate},
    });

    expect(onDrag).toHaveBeenCalledWith({lat: 35.75, lng: 114.3});
  });
});

describe('date and time pickers', () => {
  const props = {
    mode: 'time',
    value: new Date('2026-11-14T06:00Z'),
    language: 'en',
    onDismiss: jest.fn(),
  };

  it('shows the inline picker in UTC', () => {
    render(<InlineDateTimePicker {...props} onChange={jest.fn()} />);

    expect(screen.root).toHaveProp('timeZoneName', 'UTC');
  });

  it('opens the dialog once although its handler changes', () => {
    render(<DialogDateTimePicker {...props} onChange={jest.fn()} />);

    screen.rerender(<DialogDateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{mode: 'time', timeZoneName: 'UTC'}],
    ]);
  });
});

describe('NativeGradient', () => {
  it('maps the direction "right" to a horizontal gradient', () => {
    render(
      <NativeGradient
        colors={['black', 'white']}
        direction="right"
        style={undefined}
      />,
    );

    expect(screen.root.props).toMatchObject({
      start: {x: 0, y: 0},
      end: {x: 1, y: 0},
    });
  });
});
