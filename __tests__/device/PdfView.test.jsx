import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import Pdf from 'react-native-pdf';
import { PdfView } from '../../src/device/PdfView';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const getPdfProps = () => Pdf.mock.lastCall[0];

test('opens the local file without trusting all certificates', () => {
  render(<PdfView fileName="a.dat" />);

  expect(getPdfProps()).toMatchObject({
    source: { uri: 'file:///documents/protected/a.dat' },
    trustAllCerts: false,
  });
});

test('reports the page count', () => {
  const onLoad = jest.fn();
  render(<PdfView fileName="a.dat" onLoad={onLoad} />);

  getPdfProps().onLoadComplete(40);

  expect(onLoad).toHaveBeenCalledWith({ pageCount: 40 });
});

test.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/documents/protected/a.dat', 'corrupt'],
])('reports "%s" as %s', (message, kind) => {
  const onError = jest.fn();
  render(<PdfView fileName="a.dat" onError={onError} />);

  getPdfProps().onError(new Error(message));

  expect(onError).toHaveBeenCalledWith({ kind });
});

test('goes to a page', () => {
  const ref = createRef();
  const setPage = jest.fn();
  render(<PdfView ref={ref} fileName="a.dat" />);
  getPdfProps().ref.current = { setPage };

  ref.current.goToPage(12);

  expect(setPage).toHaveBeenCalledWith(12);
});

describe('after a page turn', () => {
  const buildView = zoom => (
    <PdfView fileName="a.dat" zoom={zoom} onPageChange={jest.fn()} />
  );

  beforeEach(() => {
    render(buildView(1));
    act(() => getPdfProps().onPageChanged(12));
  });

  test('keeps `page`, because changing it reloads the file', () => {
    expect(getPdfProps().page).toBe(1);
  });

  test('a zoom stays on the visible page', () => {
    screen.rerender(buildView(2));

    expect(getPdfProps()).toMatchObject({ page: 12, scale: 2 });
  });
});
