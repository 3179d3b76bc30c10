import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import Pdf from 'react-native-pdf';
import PdfView from '../../src/native/pdf_view';

jest.mock('react-native-pdf', () => {
  const {Component} = require('react');
  return class MockPdf extends Component {
    setPage = jest.fn();

    render() {
      return null;
    }
  };
});

/** Returns the instance of the library's component. */
function renderPdfView(props) {
  render(<PdfView uri="file:///media/1.pdf" password="" {...props} />);
  return screen.UNSAFE_getByType(Pdf).instance;
}

test('the library receives the URI and the password', () => {
  const pdf = renderPdfView({password: 'krebs'});

  expect(pdf.props).toMatchObject({
    source: {uri: 'file:///media/1.pdf'},
    password: 'krebs',
    trustAllCerts: false,
  });
});

test('onLoad receives only the page count', () => {
  const onLoad = jest.fn();
  const pdf = renderPdfView({onLoad});

  pdf.props.onLoadComplete(12, '/media/1.pdf', {width: 595, height: 842}, []);

  expect(onLoad).toHaveBeenCalledWith(12);
});

test('onPageChange counts from 0', () => {
  const onPageChange = jest.fn();
  const pdf = renderPdfView({onPageChange});

  pdf.props.onPageChanged(3, 12);

  expect(onPageChange).toHaveBeenCalledWith(2);
});

test('goToPage counts from 0', () => {
  const ref = createRef();
  const pdf = renderPdfView({ref});

  ref.current.goToPage(2);

  expect(pdf.setPage).toHaveBeenCalledWith(3);
});

test.each([
  ['Password required or incorrect password.', 'onPasswordRequired'],
  ['Load pdf failed. path=/media/1.pdf', 'onError'],
])('the error %j calls %s', (message, expectedCallbackName) => {
  const callback = jest.fn();
  const pdf = renderPdfView({[expectedCallbackName]: callback});

  pdf.props.onError(new Error(message));

  expect(callback).toHaveBeenCalledTimes(1);
});
