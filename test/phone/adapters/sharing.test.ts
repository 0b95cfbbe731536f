import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { discardSharedFiles, sharing } from '../../../app/src/device/phone/sharing';

test('Messages gets the whole text, with the # of the link and any &', async () => {
  await sharing.composeText('+14155550132', 'Q&A ¿sí? https://overto.test/t#abc');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'sms:+14155550132?&body=Q%26A%20%C2%BFs%C3%AD%3F%20https%3A%2F%2Foverto.test%2Ft%23abc',
  );
});

test('an export is shared from the cache, and does not stay there', async () => {
  await sharing.saveJson('overto.json', '{}');
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/cache/shared/overto.json', '{}', 'utf8');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/shared/overto.json', failOnCancel: false }),
  );

  jest.mocked(BlobUtil.fs.exists).mockResolvedValueOnce(true);
  await discardSharedFiles();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
