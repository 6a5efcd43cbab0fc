import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ImageView } from '../../src/device/ImageView';
import { Images } from './mocks/nitroImage';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-nitro-image', () => require('./mocks/nitroImage'));

function renderImage(props) {
  render(<ImageView accessibilityLabel="Page 1" {...props} />);
  fireEvent(screen.getByRole('image'), 'layout', {
    nativeEvent: { layout: { width: 60, height: 80 } },
  });
}

test('downscales a file to the size of the view', async () => {
  renderImage({ fileName: 'a.dat' });

  expect((await screen.findByTestId('nitro-image')).props.image.width).toBe(
    320,
  );
});

test('shows encoded bytes', async () => {
  renderImage({ bytes: new ArrayBuffer(8) });

  expect(await screen.findByTestId('nitro-image')).toBeOnTheScreen();
});

test('reports an unreadable file', async () => {
  const error = new Error('unreadable');
  const onError = jest.fn();
  Images.loadFromFileAsync.mockRejectedValueOnce(error);

  renderImage({ fileName: 'a.dat', onError });

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
