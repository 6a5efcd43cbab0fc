import { MAX_UPLOAD_BYTES } from '../../constants/documentLimits';
import {
  detectMimeType,
  HEADER_LENGTH_BYTES,
  HEIC,
  JPEG,
} from '../../utils/detectMimeType';
import { pickerOpenChanged } from './uploadActivitySlice';
import { UploadError } from './UploadError';
import { discardFiles } from './uploadThunks';

const HEIC_CONVERSION_OPTIONS = { quality: 0.9 };

async function readMimeType({ files }, fileName) {
  if ((await files.getFileSize(fileName)) === 0) {
    throw new UploadError('file_empty');
  }
  const header = await files.readFirstBytes(fileName, HEADER_LENGTH_BYTES);
  const mimeType = detectMimeType(header);
  if (!mimeType) {
    throw new UploadError('file_type_not_accepted');
  }
  return mimeType;
}

async function convertHeic({ images }, fileName) {
  try {
    const image = await images.convertToJpeg(fileName, HEIC_CONVERSION_OPTIONS);
    return image.fileName;
  } catch (cause) {
    throw new UploadError('heic_conversion_failed', { cause });
  }
}

/** Resolves to `{originalName, file}`, or deletes the file and resolves to `{originalName, error}`. */
const prepareFile =
  ({ fileName: pickedFileName, originalName }) =>
  async (dispatch, _getState, { device }) => {
    let fileName = pickedFileName;
    try {
      let mimeType = await readMimeType(device, fileName);
      if (mimeType === HEIC) {
        fileName = await convertHeic(device, pickedFileName);
        mimeType = JPEG;
        await dispatch(discardFiles([pickedFileName]));
      }
      const sizeBytes = await device.files.getFileSize(fileName);
      if (sizeBytes > MAX_UPLOAD_BYTES) {
        throw new UploadError('payload_too_large');
      }
      return { originalName, file: { fileName, mimeType, sizeBytes } };
    } catch (error) {
      await dispatch(discardFiles([fileName]));
      return { originalName, error };
    }
  };

const openPicker =
  pickerName =>
  async (dispatch, _getState, { device }) => {
    dispatch(pickerOpenChanged(true));
    try {
      return await device.pickers[pickerName]();
    } catch (cause) {
      throw new UploadError('picker_failed', { cause });
    } finally {
      dispatch(pickerOpenChanged(false));
    }
  };

/**
 * Opens a system picker and checks what was picked. The caller owns the `accepted` files.
 *
 * @param {'pickPhotos' | 'pickFiles'} pickerName
 */
export const pickAttachments = pickerName => async dispatch => {
  const results = [];
  // One at a time, because converting a photo holds its whole bitmap in memory.
  for (const pickedFile of await dispatch(openPicker(pickerName))) {
    results.push(await dispatch(prepareFile(pickedFile)));
  }
  return {
    accepted: results.filter(result => result.file),
    refused: results.filter(result => result.error),
  };
};
