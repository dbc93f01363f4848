import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {
  DialogDateTimePicker,
  InlineDateTimePicker,
} from '../../src/platform/native/NativeDateTimePicker';
import {NativeGradient} from '../../src/platform/native/NativeGradient';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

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
