import { fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfView } from '@/services/device/vault/NativePdfView';

jest.mock('react-native-pdf', () => () => null);

function renderPdfView() {
  const props = {
    path: '/cache/vault-1.pdf',
    password: '',
    scale: 1,
    maxScale: 5,
    onPageChange: jest.fn(),
    onPasswordRejected: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativePdfView {...props} />);
  return props;
}

function getLibraryView() {
  return screen.UNSAFE_getByType(Pdf);
}

test('a change of scale keeps the visible page', () => {
  const props = renderPdfView();
  fireEvent(getLibraryView(), 'pageChanged', 3, 4);
  screen.rerender(<NativePdfView {...props} scale={2} />);
  expect(getLibraryView().props).toMatchObject({ scale: 2, page: 3 });
});

test('scrolling reports the page without changing the page prop', () => {
  const { onPageChange } = renderPdfView();
  fireEvent(getLibraryView(), 'pageChanged', 3, 4);
  expect(onPageChange).toHaveBeenCalledWith(3, 4);
  expect(getLibraryView().props).toMatchObject({ page: 1 });
});
