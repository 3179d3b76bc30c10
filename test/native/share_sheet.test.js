import Share from 'react-native-share';
import {createShareSheet} from '../../src/native/share_sheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {path: '/caches/Notes 100% #2.zip', mimeType: 'application/zip'};

test('shareFile passes a percent-encoded file URI', async () => {
  Share.open.mockResolvedValue({
    success: true,
    message: 'com.apple.DocumentManagerUICore.SaveToFiles',
  });

  const isShared = await createShareSheet().shareFile(FILE);

  expect(isShared).toBe(true);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/Notes%20100%25%20%232.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('shareText passes the title as the subject', async () => {
  Share.open.mockResolvedValue({success: true, message: 'OK'});

  await createShareSheet().shareText({title: 'Enzymes', text: 'Lock and key'});

  expect(Share.open).toHaveBeenLastCalledWith({
    subject: 'Enzymes',
    message: 'Lock and key',
    failOnCancel: false,
  });
});

test('a dismissed sheet resolves with false', async () => {
  Share.open.mockResolvedValue({
    dismissedAction: true,
    success: false,
    message: 'CANCELED',
  });

  expect(await createShareSheet().shareFile(FILE)).toBe(false);
});
