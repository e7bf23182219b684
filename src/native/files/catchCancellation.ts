import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Resolves null when `dialogResult` rejects because the user cancelled a document dialog. */
export async function catchCancellation<Result>(
  dialogResult: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
